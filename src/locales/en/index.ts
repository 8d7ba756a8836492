import account from "./account.json";
import base from "./base.json";
import conversation from "./conversation.json";
import intake from "./intake.json";

export default { ...base, ...intake, ...conversation, ...account };
