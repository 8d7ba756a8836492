import { createTransport } from "nodemailer";
import type { Config } from "../config.js";

const SMTP_TIMEOUT_MS = 10_000;

export interface Mail {
    to: string;
    subject: string;
    text: string;
    html: string;
}

export interface Mailer {
    sendMail: (mail: Mail) => Promise<unknown>;
}

/** Creates an SMTP client that opens one connection per message. */
export function createMailer(config: Config["mail"]): Mailer {
    return createTransport(
        {
            url: config.smtpUrl,
            connectionTimeout: SMTP_TIMEOUT_MS,
            greetingTimeout: SMTP_TIMEOUT_MS,
            socketTimeout: SMTP_TIMEOUT_MS,
        },
        { from: config.from },
    );
}
