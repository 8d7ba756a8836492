import { z } from "zod";
import { idSchema, timestampSchema } from "../../schemas.js";

export const MIN_MEMBER_COUNT = 2;
const MAX_MEMBER_COUNT = 20;
const MAX_NAME_LENGTH = 60;

const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
const memberIdsSchema = z
    .array(idSchema)
    .min(MIN_MEMBER_COUNT)
    .max(MAX_MEMBER_COUNT)
    .refine((ids) => new Set(ids).size === ids.length, "Must not hold an ID twice");

export const channelSchema = z
    .object({ id: idSchema, name: z.string(), documentIds: z.array(idSchema), createdAt: timestampSchema })
    .meta({ id: "Channel" });

export const channelListSchema = z.object({ channels: z.array(channelSchema), deletedIds: z.array(idSchema) });

export const createChannelSchema = z.object({ id: idSchema, name: nameSchema, documentIds: memberIdsSchema });

export const updateChannelSchema = z.object({ name: nameSchema.optional(), documentIds: memberIdsSchema.optional() });

export type ChannelResponse = z.infer<typeof channelSchema>;
export type ChannelList = z.infer<typeof channelListSchema>;
export type CreateChannelRequest = z.infer<typeof createChannelSchema>;
export type UpdateChannelRequest = z.infer<typeof updateChannelSchema>;
