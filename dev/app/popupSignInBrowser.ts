import type { SignInBrowser } from '@/services/types';

const CLOSE_CHECK_INTERVAL_MS = 250;

/** A browser cannot receive the app's URL scheme, so the stand-in's last page posts the URL. */
export const popupSignInBrowser: SignInBrowser = {
  openSession(url) {
    const popup = window.open(url, '_blank', 'width=420,height=640');
    if (!popup) return Promise.reject(new Error('The browser blocked the sign-in popup'));
    return new Promise((resolve) => {
      const timer = setInterval(() => popup.closed && finish(null), CLOSE_CHECK_INTERVAL_MS);
      const receiveMessage = (event: MessageEvent<string>) => {
        if (event.source === popup) finish(event.data);
      };
      const finish = (returnUrl: string | null) => {
        clearInterval(timer);
        window.removeEventListener('message', receiveMessage);
        popup.close();
        resolve(returnUrl);
      };
      window.addEventListener('message', receiveMessage);
    });
  },
};
