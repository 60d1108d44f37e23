import type { WebBrowser } from '@/services/adapters/webBrowser';

/** Shows the form in a frame over the app. The fake provider posts `returnUrl` when it ends. */
export const framedWebBrowser: WebBrowser = {
  openHostedForm(formUrl, returnUrl) {
    const closeButton = document.createElement('button');
    closeButton.textContent = 'Close';
    closeButton.style.cssText = 'height: 48px; border: 0; font: 600 16px system-ui';
    const frame = document.createElement('iframe');
    frame.title = 'Hosted form';
    frame.src = formUrl;
    frame.style.cssText = 'flex: 1; border: 0; background: white';
    const overlay = document.createElement('div');
    overlay.style.cssText = 'position: fixed; inset: 0; display: flex; flex-direction: column';
    overlay.append(closeButton, frame);
    document.body.append(overlay);

    return new Promise((resolve) => {
      function closeOverlay() {
        window.removeEventListener('message', handleMessage);
        overlay.remove();
        resolve();
      }
      function handleMessage(event: MessageEvent) {
        if (event.data === returnUrl) closeOverlay();
      }
      window.addEventListener('message', handleMessage);
      closeButton.addEventListener('click', closeOverlay);
    });
  },
};
