import type { components } from "@/api/schema";

type Schemas = components["schemas"];

export type Account = Schemas["Account"];
export type AiErrorCode = Schemas["AiErrorCode"];
export type Channel = Schemas["Channel"];
export type Citation = Schemas["Citation"];
export type ErrorCode = Schemas["ErrorCode"];
export type GlossaryEntry = Schemas["GlossaryEntry"];
export type LanguageCode = Schemas["LanguageCode"];
export type Message = Schemas["Message"];
export type Plan = Schemas["Plan"];
export type Result = Schemas["Result"];
export type ResultChanges = Schemas["ResultChanges"];
export type ResultSection = Schemas["ResultSection"];
export type Section = Schemas["Section"];
export type SectionWarning = Schemas["SectionWarning"];
export type ServerDocument = Schemas["Document"];
export type SourceType = Schemas["SourceType"];
export type Statement = Schemas["Statement"];
export type SummaryLength = Schemas["SummaryLength"];
export type ThreadChanges = Schemas["ThreadChanges"];
