import packedNotices from "@/assets/generated/licenses.json";
import { unpackNotices } from "@/domain/licenses/notice-packing";

/** Sorted by name. Import it only from lazily loaded screens, so that start-up does not evaluate it. */
export const LICENSE_NOTICES = unpackNotices(packedNotices);
