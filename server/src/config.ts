import { z } from "zod";
import { ConfigurationError } from "./errors.js";

export type Environment = Record<string, string | undefined>;

const countSchema = z.coerce.number().int().positive();
const listSchema = z.string().transform((value) => value.split(",").map((item) => item.trim()));
const addressRangeSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], "must be an IP address or CIDR range");

const databaseSchema = z
    .object({
        DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
        DATABASE_POOL_SIZE: countSchema.default(15),
        TRANSACTION_CONCURRENCY: countSchema.default(2),
    })
    .transform((env) => ({
        url: env.DATABASE_URL,
        poolSize: env.DATABASE_POOL_SIZE,
        transactionConcurrency: env.TRANSACTION_CONCURRENCY,
    }));

const geminiSchema = z
    .object({
        GEMINI_API_KEY: z.string(),
        GEMINI_BASE_URL: z.url({ protocol: /^https?$/ }).optional(),
        GEMINI_MODEL: z.string().default("gemini-helium"),
        GEMINI_THINKING_LEVEL: z.enum(["minimal", "low", "medium", "high"]).default("low"),
        GEMINI_TIMEOUT_MS: countSchema.default(90_000),
        GEMINI_RETRY_DELAY_MS: countSchema.default(1000),
    })
    .transform((env) => ({
        apiKey: env.GEMINI_API_KEY,
        baseUrl: env.GEMINI_BASE_URL,
        model: env.GEMINI_MODEL,
        thinkingLevel: env.GEMINI_THINKING_LEVEL,
        timeoutMs: env.GEMINI_TIMEOUT_MS,
        retryDelayMs: env.GEMINI_RETRY_DELAY_MS,
    }));

const httpSchema = z
    .object({
        HOST: z.string().default("0.0.0.0"),
        PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
        TRUSTED_PROXIES: listSchema.pipe(z.array(addressRangeSchema)).default([]),
        CORS_ORIGINS: listSchema.default([]),
        REDIRECT_URIS: listSchema.pipe(z.array(z.url())).default(["clearleaf://auth"]),
    })
    .transform((env) => ({
        host: env.HOST,
        port: env.PORT,
        trustedProxies: env.TRUSTED_PROXIES,
        corsOrigins: env.CORS_ORIGINS,
        redirectUris: env.REDIRECT_URIS,
    }));

const mailSchema = z
    .object({ SMTP_URL: z.url({ protocol: /^smtps?$/ }), MAIL_FROM: z.string() })
    .transform((env) => ({ smtpUrl: env.SMTP_URL, from: env.MAIL_FROM }));

const storageSchema = z
    .object({
        STORAGE_DIRECTORY: z.string().optional(),
        S3_BUCKET: z.string().optional(),
        S3_REGION: z.string().default("us-east-1"),
        S3_ENDPOINT: z.url({ protocol: /^https?$/ }).optional(),
    })
    .transform((env, validation) => {
        if (env.STORAGE_DIRECTORY && !env.S3_BUCKET) {
            return { driver: "local" as const, directory: env.STORAGE_DIRECTORY };
        }
        if (env.S3_BUCKET && !env.STORAGE_DIRECTORY) {
            return { driver: "s3" as const, bucket: env.S3_BUCKET, region: env.S3_REGION, endpoint: env.S3_ENDPOINT };
        }
        validation.addIssue({ code: "custom", message: "set exactly one of STORAGE_DIRECTORY and S3_BUCKET" });
        return z.NEVER;
    });

const workerSchema = z
    .object({
        RESULT_CONCURRENCY: countSchema.default(8),
        CHAT_CONCURRENCY: countSchema.default(16),
        WORKER_TIMEOUT_MS: countSchema.default(30_000),
    })
    .transform((env) => ({
        concurrency: { results: env.RESULT_CONCURRENCY, chat: env.CHAT_CONCURRENCY, maintenance: 2 },
        timeoutMs: env.WORKER_TIMEOUT_MS,
    }));

const limitsSchema = z
    .object({
        SIGN_IN_CODES_PER_ADDRESS: countSchema.default(5),
        SIGN_IN_CODES_PER_IP: countSchema.default(30),
        AI_REQUESTS_PER_MINUTE: countSchema.default(30),
        DAILY_CHARACTERS_FREE: countSchema.default(5_000_000),
        DAILY_CHARACTERS_PRO: countSchema.default(30_000_000),
        DAILY_CHARACTERS_MAX: countSchema.default(100_000_000),
    })
    .transform((env) => ({
        signInCodesPerAddress: env.SIGN_IN_CODES_PER_ADDRESS,
        signInCodesPerIp: env.SIGN_IN_CODES_PER_IP,
        aiRequestsPerMinute: env.AI_REQUESTS_PER_MINUTE,
        dailyCharacters: {
            free: env.DAILY_CHARACTERS_FREE,
            pro: env.DAILY_CHARACTERS_PRO,
            max: env.DAILY_CHARACTERS_MAX,
        },
    }));

const generalSchema = z
    .object({
        LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
        TRANSLATION_BATCH_SIZE: countSchema.default(16),
        CHROMIUM_PATH: z.string().optional(),
        EXPORT_CONCURRENCY: countSchema.default(2),
        EXPORT_TIMEOUT_MS: countSchema.default(180_000),
    })
    .transform((env) => ({
        logLevel: env.LOG_LEVEL,
        translationBatchSize: env.TRANSLATION_BATCH_SIZE,
        chromiumPath: env.CHROMIUM_PATH,
        exportConcurrency: env.EXPORT_CONCURRENCY,
        exportTimeoutMs: env.EXPORT_TIMEOUT_MS,
    }));

// Every group reads the same environment, so that one error lists all invalid variables.
const configSchema = z
    .preprocess(
        (env) => ({
            general: env,
            database: env,
            gemini: env,
            http: env,
            mail: env,
            storage: env,
            worker: env,
            limits: env,
        }),
        z.object({
            general: generalSchema,
            database: databaseSchema,
            gemini: geminiSchema,
            http: httpSchema,
            mail: mailSchema,
            storage: storageSchema,
            worker: workerSchema,
            limits: limitsSchema,
        }),
    )
    .transform(({ general, ...groups }) => ({ ...general, ...groups }));

export type Config = z.output<typeof configSchema>;
export type DatabaseConfig = Config["database"];
export type GeminiConfig = Config["gemini"];

function parseEnvironment<Output>(schema: z.ZodType<Output>, env: Environment): Output {
    const nonEmptyVariables = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
    const result = schema.safeParse(nonEmptyVariables, {
        error: (issue) => (issue.input === undefined ? "is not set" : undefined),
    });
    if (result.success) {
        return result.data;
    }
    const descriptions = result.error.issues.map(
        (issue) => `${String(issue.path.findLast((key) => typeof key === "string"))}: ${issue.message}`,
    );
    throw new ConfigurationError(`Invalid configuration. ${descriptions.join("; ")}.`);
}

/** Validates all of the server's environment variables. */
export function loadConfig(env: Environment): Config {
    return parseEnvironment(configSchema, env);
}

/** Validates only the database variables, for commands that need nothing else. */
export function loadDatabaseConfig(env: Environment): DatabaseConfig {
    return parseEnvironment(databaseSchema, env);
}

/** Validates only the Gemini variables, for commands that need nothing else. */
export function loadGeminiConfig(env: Environment): GeminiConfig {
    return parseEnvironment(geminiSchema, env);
}
