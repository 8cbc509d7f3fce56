import nodemailer from 'nodemailer';
import { translatorFor } from '../translate.js';

/** Null when no mail server is set up: an admin then hands links over. */
export const createMailer = ({ config, publicUrl, log }) => {
  if (!config.smtpUrl) return null;
  const transport = nodemailer.createTransport(config.smtpUrl);
  const from = config.mailFrom ?? `no-reply@${new URL(publicUrl).hostname}`;
  return {
    /** Resolves to whether the mail server took the message. */
    send: (template, { email, name, locale }, values) => {
      const t = translatorFor(locale);
      return transport
        .sendMail({
          from,
          to: { name, address: email },
          subject: t(`mail.${template}.subject`, values),
          text: t(`mail.${template}.text`, { name, ...values }),
        })
        .then(
          () => true,
          error => {
            log.error(`Mail was not sent: ${error.message}`);
            return false;
          },
        );
    },
  };
};
