import { REQUEST_TIMEOUT_MS } from '@/constants/network';

import type { CardTokenizer } from './payments';

/** The client of the tokenizer in docs/payments.md. */
export const httpCardTokenizer: CardTokenizer = {
  async tokenizeCard(card, { tokenizerUrl, publishableKey }) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(tokenizerUrl, {
        method: 'POST',
        headers: { Authorization: `Bearer ${publishableKey}`, 'Content-Type': 'application/json' },
        body: JSON.stringify(card),
        signal: controller.signal,
      });
      if (!response.ok) throw new Error(`The tokenizer answered with status ${response.status}`);
      const { token } = (await response.json()) as { token: string };
      return token;
    } finally {
      clearTimeout(timer);
    }
  },
};
