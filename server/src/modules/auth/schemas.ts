import { z } from "zod";
import { accountSchema, emailSchema } from "../account/schemas.js";
import { LOCALES } from "./messages.js";

const MAX_PARAMETER_LENGTH = 512;

const parameterSchema = z.string().min(1).max(MAX_PARAMETER_LENGTH);
const codeChallengeSchema = z.string().regex(/^[\w-]{43}$/);

export const signInQuerySchema = z.object({
    redirect_uri: parameterSchema,
    state: parameterSchema,
    code_challenge: codeChallengeSchema,
    code_challenge_method: z.enum(["S256"]),
    ui_locales: z.string().max(MAX_PARAMETER_LENGTH).optional(),
});

export const startRequestSchema = z.object({
    email: emailSchema,
    redirectUri: parameterSchema,
    codeChallenge: codeChallengeSchema,
    locale: z.enum(LOCALES).default("en"),
});

export const startResponseSchema = z.object({ attemptToken: z.string() });

export const verifyRequestSchema = z.object({ attemptToken: parameterSchema, code: parameterSchema });

export const verifyResponseSchema = z.object({ authorizationCode: z.string() });

export const tokenRequestSchema = z.object({
    code: parameterSchema,
    codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
    redirectUri: parameterSchema,
});

export const tokenResponseSchema = z.object({ token: z.string(), account: accountSchema });

export type StartRequest = z.infer<typeof startRequestSchema>;
export type StartResponse = z.infer<typeof startResponseSchema>;
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;
export type VerifyResponse = z.infer<typeof verifyResponseSchema>;
export type TokenRequest = z.infer<typeof tokenRequestSchema>;
export type TokenResponse = z.infer<typeof tokenResponseSchema>;
