import escapeHtml from "escape-html";
import { MESSAGES_BY_LOCALE, type Locale } from "./messages.js";

/** Renders the sign-in page; `assets/sign-in.js` drives it and reads the request's parameters from the address. */
export function renderSignInPage(locale: Locale): string {
    const messages = MESSAGES_BY_LOCALE[locale];
    return `<!doctype html>
<html lang="${locale}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${messages.emailHeading}</title>
<link rel="icon" href="assets/logo.svg">
<link rel="stylesheet" href="assets/sign-in.css">
<script type="module" src="assets/sign-in.js"></script>
</head>
<body data-messages="${escapeHtml(JSON.stringify(messages))}">
<main>
    <p class="brand"><img src="assets/logo.svg" alt="" width="32" height="32">Clearleaf</p>

    <form id="email-step" method="post" novalidate>
        <h1>${messages.emailHeading}</h1>
        <p class="hint">${messages.emailHint}</p>
        <label for="email">${messages.emailLabel}</label>
        <input id="email" type="email" autocomplete="email" autocapitalize="none" spellcheck="false"
            enterkeyhint="send" maxlength="254" aria-describedby="email-feedback" required>
        <p id="email-feedback" class="feedback" role="alert"></p>
        <button class="primary">${messages.sendButton}</button>
        <p class="note">${messages.privacyNote}</p>
    </form>

    <form id="code-step" method="post" novalidate hidden>
        <h1>${messages.codeHeading}</h1>
        <p class="hint">${messages.codeHint} <strong id="recipient"></strong></p>
        <label for="code">${messages.codeLabel}</label>
        <input id="code" inputmode="numeric" autocomplete="one-time-code" enterkeyhint="go" pattern="[0-9]{6}"
            aria-describedby="code-feedback" required>
        <p id="code-feedback" class="feedback" role="alert"></p>
        <button id="sign-in" class="primary">${messages.signInButton}</button>
        <div class="alternatives">
            <button id="resend" type="button">${messages.resendButton}</button>
            <button id="change-address" type="button">${messages.changeAddressButton}</button>
        </div>
    </form>

    <section id="done-step" hidden>
        <h1>${messages.doneHeading}</h1>
        <p class="hint">${messages.doneHint}</p>
        <a id="open-app" class="primary">${messages.openAppButton}</a>
    </section>
</main>
</body>
</html>`;
}
