/** Stand-ins for the Apple Pay sheet and the in-app browser. */
import { formatAmount } from '@/features/format/amount';
import type { ApplePayService, VerificationBrowser } from '@/services/payments';

/** The fake provider reads the test card that follows this prefix, and approves without one. */
const TEST_PAYMENT_DATA = 'test-apple-pay:';
const DECLINED_CARD = '4000000000000002';

/** Shows a modal with one button per label, and resolves to the pressed label. */
function showDialog(title: string, content: Node, labels: string[]) {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = title;
  dialog.style.cssText =
    'display:grid;gap:12px;width:min(340px,80vw);border:0;border-radius:16px;font:16px system-ui';
  const heading = Object.assign(document.createElement('strong'), { textContent: title });
  const buttons = labels.map((label) => {
    const button = Object.assign(document.createElement('button'), { textContent: label });
    button.style.cssText = 'min-height:44px;font:inherit';
    button.onclick = () => dialog.close(label);
    return button;
  });
  dialog.append(heading, content, ...buttons);
  document.body.append(dialog);
  dialog.showModal();
  const choice = new Promise<string>((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue);
    };
  });
  return { choice, close: () => dialog.close() };
}

export const browserApplePay: ApplePayService = {
  isAvailable: async () => true,

  async requestPayment({ merchantName, amountHalalas }) {
    const cardsByLabel: Record<string, string> = { Pay: '', 'Pay and decline': DECLINED_CARD };
    const summary = new Text(`${merchantName}: ${formatAmount(amountHalalas)}`);
    const labels = [...Object.keys(cardsByLabel), 'Cancel'];
    const choice = await showDialog('Apple Pay (test)', summary, labels).choice;
    if (!(choice in cardsByLabel)) return null;
    return { paymentData: TEST_PAYMENT_DATA + cardsByLabel[choice], complete: async () => {} };
  },
};

export const browserVerification: VerificationBrowser = {
  async open(url) {
    const frame = Object.assign(document.createElement('iframe'), {
      src: url,
      title: '3-D Secure',
    });
    // Also keeps the return page from opening the app's URL scheme.
    frame.sandbox.add('allow-forms', 'allow-same-origin');
    frame.style.cssText = 'width:100%;height:420px;border:0';
    const dialog = showDialog('3-D Secure', frame, ['Close']);
    // The bank's page loads first, and the server's return page second.
    frame.onload = () => (frame.onload = dialog.close);
    await dialog.choice;
  },
};
