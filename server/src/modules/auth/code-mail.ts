import type { Mail } from "../../plugins/mail.js";
import { MESSAGES_BY_LOCALE, type Locale } from "./messages.js";

const SERIF_FONT = "Literata, Georgia, serif";
const SYSTEM_FONT = "-apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

/** Renders the sign-in email; the light styles are inline because many mail clients drop style sheets. */
export function renderCodeMail(to: string, code: string, locale: Locale): Mail {
    const { mailSubject, mailHeading, mailHint, mailFooter } = MESSAGES_BY_LOCALE[locale];
    const html = `<!doctype html>
<html lang="${locale}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${mailSubject}</title>
<style>
@media (prefers-color-scheme: dark) {
    body { background: #111615 !important; }
    h1 { color: #e9efec !important; }
    .brand, .code { color: #5fd4b4 !important; }
    .code { background: #15332b !important; }
    .secondary { color: #9dada7 !important; border-color: #2b3532 !important; }
}
</style>
</head>
<body style="margin: 0; background: #ffffff">
<div style="max-width: 440px; margin: 0 auto; padding: 40px 24px; font: 15px/22px ${SYSTEM_FONT}">
    <p class="brand" style="margin: 0 0 32px; color: #0b6e5a; font: 600 20px/28px ${SERIF_FONT}">Clearleaf</p>
    <h1 style="margin: 0 0 8px; color: #14201c; font: 600 26px/34px ${SERIF_FONT}">${mailHeading}</h1>
    <p class="secondary" style="margin: 0 0 24px; color: #55635e">${mailHint}</p>
    <p class="code" style="margin: 0 0 32px; padding: 20px; border-radius: 14px; background: #e0f2ec; color: #0b6e5a;
        font: 600 34px/40px ${SYSTEM_FONT}; letter-spacing: 8px; text-align: center">${code}</p>
    <p class="secondary" style="margin: 0; padding-top: 16px; border-top: 1px solid #dde5e1; color: #55635e;
        font-size: 13px; line-height: 19px">${mailFooter}</p>
</div>
</body>
</html>`;
    return { to, subject: mailSubject, text: `${mailHeading}: ${code}\n\n${mailHint}\n\n${mailFooter}\n`, html };
}
