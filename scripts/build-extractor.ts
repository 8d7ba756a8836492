import { buildExtractorPage, PAGE_ASSET_PATH } from "./extractor-page";
import { runCommand } from "./run-command";

runCommand(() => buildExtractorPage(PAGE_ASSET_PATH));
