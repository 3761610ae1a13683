import { isLoopback } from "../config";

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export function smtpMailer(smtpUrl: string, from: string): Mailer {
  const url = new URL(smtpUrl);
  const isLocal = isLoopback(url.hostname);
  return {
    async send(mail) {
      const { createTransport } = await import("nodemailer");
      // Options are spelled out, so that nothing in the address can turn TLS off.
      await createTransport({
        host: url.hostname.replace(/^\[|\]$/g, ""),
        port: Number(url.port) || undefined,
        secure: url.protocol === "smtps:",
        requireTLS: !isLocal,
        ignoreTLS: isLocal,
        auth: url.username
          ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) }
          : undefined,
      }).sendMail({ from, ...mail });
    },
  };
}
