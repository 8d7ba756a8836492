import { EVERY_MINUTE, type ServerModule } from "../../module.js";
import { handleJob } from "../../plugins/queue.js";
import { answerQuestion, answerQuestionJob, failAbandonedAnswers } from "./jobs.js";
import { initChatModels } from "./model.js";
import { registerChatRoutes } from "./routes.js";

export const chatModule: ServerModule = {
    initModels: initChatModels,
    registerRoutes: registerChatRoutes,
    createJobHandlers: (context) => [
        handleJob(answerQuestionJob, ({ messageId }, execution) => answerQuestion(context, messageId, execution)),
    ],
    scheduledTasks: [{ name: "fail_abandoned_answers", schedule: EVERY_MINUTE, run: failAbandonedAnswers }],
};
