export interface MailMessage {
  subject: string;
  text: string;
}

/** Returns the newest message that the development server sent to `address`. */
export async function fetchNewestMessage(
  apiUrl: string,
  address: string,
): Promise<MailMessage | undefined> {
  const query = new URLSearchParams({to: address});
  const response = await fetch(`${apiUrl}/dev/mailbox?${query}`);
  return response.ok ? response.json() : undefined;
}

export function findSignInCode(message?: MailMessage): string | undefined {
  return message?.text.match(/\b\d{6}\b/)?.[0];
}
