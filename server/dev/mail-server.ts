import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

export interface ReceivedMail {
    to: string;
    subject: string;
    code: string;
    html: string;
}

export interface MailServer {
    url: string;
    getLatestMail: (to: string) => ReceivedMail | undefined;
    close: () => Promise<void>;
}

/** Starts an SMTP server on loopback that keeps the latest sign-in email of each recipient. */
export async function startMailServer(onMail?: (mail: ReceivedMail) => void): Promise<MailServer> {
    const mailByRecipient = new Map<string, ReceivedMail>();
    const server = new SMTPServer({
        disabledCommands: ["AUTH", "STARTTLS"],
        disableReverseLookup: true,
        onData: (stream, session, callback) => {
            simpleParser(stream).then(({ subject = "", text = "", html }) => {
                const to = session.envelope.rcptTo[0]?.address ?? "";
                const mail = { to, subject, code: /\d{6}/.exec(text)?.[0] ?? "", html: html || "" };
                mailByRecipient.set(to, mail);
                onMail?.(mail);
                callback();
            }, callback);
        },
    });
    server.on("error", (error) => console.warn(`Local SMTP server: ${error.message}`));
    const listener = server.listen(0, "127.0.0.1");
    await once(listener, "listening");
    return {
        url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
        getLatestMail: (to) => mailByRecipient.get(to),
        close: () => new Promise((resolve) => server.close(resolve)),
    };
}
