type MessageTree = { [key: string]: string | MessageTree };

/** Declares one area's text. The compiler rejects a German tree whose keys differ from the English. */
export function defineMessages<Messages extends MessageTree>(messages: {
  en: Messages;
  de: NoInfer<Messages>;
}) {
  return messages;
}
