import path from "node:path";
import { S3Client } from "@aws-sdk/client-s3";
import { AwsS3StorageAdapter } from "@flystorage/aws-s3";
import { FileStorage } from "@flystorage/file-storage";
import { LocalStorageAdapter } from "@flystorage/local-fs";
import type { Config } from "../config.js";

const S3_CONNECTION_TIMEOUT_MS = 5000;
const S3_SOCKET_TIMEOUT_MS = 30_000;

/** Creates the store of original files, on local disk or in an S3 bucket. */
export function createStorage(config: Config["storage"]): FileStorage {
    if (config.driver === "local") {
        return new FileStorage(new LocalStorageAdapter(path.resolve(config.directory)));
    }
    const client = new S3Client({
        region: config.region,
        endpoint: config.endpoint,
        forcePathStyle: config.endpoint !== undefined,
        requestHandler: { connectionTimeout: S3_CONNECTION_TIMEOUT_MS, socketTimeout: S3_SOCKET_TIMEOUT_MS },
    });
    return new FileStorage(new AwsS3StorageAdapter(client, { bucket: config.bucket }));
}
