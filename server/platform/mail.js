import { createTransport } from 'nodemailer';

// Short enough for a refusal to reach the app before its own time-out.
const SMTP_TIMEOUT_MS = 8000;

const terminalMail = {
  async send({ to, subject }) {
    console.log(`No SMTP_URL is set, so this mail to ${to} is shown here: ${subject}`);
  },
};

export function createMail({ smtpUrl, mailFrom }) {
  if (!smtpUrl) return terminalMail;
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    send: ({ to, subject, text }) => transport.sendMail({ from: mailFrom, to: { address: to }, subject, text }),
  };
}
