export type WebBrowser = {
  /** Shows a page outside the app's code. Resolves when it redirects to `returnUrl` or is closed. */
  openHostedForm: (formUrl: string, returnUrl: string) => Promise<void>;
};
