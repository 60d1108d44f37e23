const CARD_FORM_RETURN_URL = 'tidewire://card-form-return';

/**
 * Android delivers the card form's redirect to the router as well. A running app stays on the screen
 * that opened the form. An app that the system ended in the meantime starts on Linked methods.
 */
export function redirectCardFormReturn({ path, initial }: { path: string; initial: boolean }) {
  if (!path.startsWith(CARD_FORM_RETURN_URL)) return path;
  return initial ? '/methods' : null;
}
