import { formatLexicon } from "./dictionary/lexicon/formatting";
import { DATA_DIRECTORY } from "./support/paths";

formatLexicon(DATA_DIRECTORY);
