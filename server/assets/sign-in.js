const CODE_LENGTH = 6;
const REQUEST_TIMEOUT_MS = 30_000;

const messages = JSON.parse(document.body.dataset.messages);
const parameters = new URLSearchParams(location.search);
const emailInput = document.getElementById("email");
const codeInput = document.getElementById("code");
const signInButton = document.getElementById("sign-in");
const resendButton = document.getElementById("resend");

const MESSAGE_BY_ERROR_CODE = {
    validation_failed: messages.invalidEmailError,
    invalid_code: messages.invalidCodeError,
    expired_code: messages.expiredCodeError,
    too_many_attempts: messages.tooManyAttemptsError,
    rate_limited: messages.rateLimitedError,
};

/** After these errors no input can succeed until a new code is sent. */
const FINAL_ERROR_CODES = ["expired_code", "too_many_attempts"];

/** An error whose message is shown beside the input. */
class FormError extends Error {
    constructor(message, errorCode) {
        super(message);
        this.errorCode = errorCode;
    }
}

function showStep(stepId) {
    for (const step of document.querySelectorAll("form, section")) {
        step.hidden = step.id !== stepId;
    }
    document.querySelector(`#${stepId} :is(input, a)`).focus();
}

function showFeedback(input, message, isError = false) {
    input.setAttribute("aria-invalid", String(isError));
    document.getElementById(`${input.id}-feedback`).textContent = message;
}

/** Clears the code, and makes either "Sign in" or "Send a new code" the main action. */
function resetCodeStep({ needsNewCode }) {
    codeInput.value = "";
    codeInput.disabled = needsNewCode;
    signInButton.hidden = needsNewCode;
    resendButton.classList.toggle("primary", needsNewCode);
}

/** Shows the step that the history entry records, which survives a reload while the user is in their mail app. */
function showCurrentStep() {
    if (!history.state) {
        showStep("email-step");
        return;
    }
    emailInput.value = history.state.email;
    document.getElementById("recipient").textContent = history.state.email;
    resetCodeStep({ needsNewCode: false });
    showFeedback(codeInput, "");
    showStep("code-step");
}

function setAttempt(attempt) {
    history.replaceState(attempt, "");
    showCurrentStep();
}

async function postJson(path, body) {
    const response = await fetch(path, {
        method: "POST",
        headers: { "content-type": "application/json" },
        body: JSON.stringify(body),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (response.status >= 500) {
        throw new FormError(messages.unavailableError);
    }
    const responseBody = await response.json();
    if (!response.ok) {
        throw new FormError(MESSAGE_BY_ERROR_CODE[responseBody.code] ?? messages.unavailableError, responseBody.code);
    }
    return responseBody;
}

async function sendCode() {
    if (!emailInput.validity.valid) {
        throw new FormError(messages.invalidEmailError);
    }
    const { attemptToken } = await postJson("start", {
        email: emailInput.value,
        redirectUri: parameters.get("redirect_uri"),
        codeChallenge: parameters.get("code_challenge"),
        locale: document.documentElement.lang,
    });
    setAttempt({ email: emailInput.value, attemptToken });
}

async function resendCode() {
    await sendCode();
    showFeedback(codeInput, messages.resentNotice);
}

async function verifyCode() {
    if (!codeInput.validity.valid) {
        throw new FormError(messages.incompleteCodeError);
    }
    const { attemptToken } = history.state;
    const { authorizationCode } = await postJson("verify", { attemptToken, code: codeInput.value });
    const redirectUrl = new URL(parameters.get("redirect_uri"));
    redirectUrl.searchParams.set("code", authorizationCode);
    redirectUrl.searchParams.set("state", parameters.get("state"));
    // The link serves browsers that open an app only on a direct tap.
    document.getElementById("open-app").href = redirectUrl.href;
    showStep("done-step");
    location.replace(redirectUrl);
}

function setButtonsDisabled(isDisabled) {
    for (const button of document.querySelectorAll("button")) {
        button.disabled = isDisabled;
    }
}

/** Returns a listener that runs `action` with the buttons disabled, and shows its error beside `input`. */
function createListener(input, action) {
    return async (event) => {
        event.preventDefault();
        showFeedback(input, "");
        setButtonsDisabled(true);
        try {
            await action();
            setButtonsDisabled(false);
        } catch (error) {
            setButtonsDisabled(false);
            showFeedback(input, error instanceof FormError ? error.message : messages.offlineError, true);
            input.select();
            if (FINAL_ERROR_CODES.includes(error.errorCode)) {
                resetCodeStep({ needsNewCode: true });
                resendButton.focus();
            }
        }
    };
}

emailInput.form.addEventListener("submit", createListener(emailInput, sendCode));
codeInput.form.addEventListener("submit", createListener(codeInput, verifyCode));
resendButton.addEventListener("click", createListener(codeInput, resendCode));
document.getElementById("change-address").addEventListener("click", () => setAttempt(null));
emailInput.addEventListener("input", () => showFeedback(emailInput, ""));
codeInput.addEventListener("input", () => {
    // NFKC converts the full-width digits of East Asian keyboards.
    codeInput.value = codeInput.value.normalize("NFKC").replace(/\D/g, "").slice(0, CODE_LENGTH);
    showFeedback(codeInput, "");
});
showCurrentStep();
