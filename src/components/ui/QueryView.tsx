import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import EmptyState from "@/components/ui/EmptyState";
import type { QueryState } from "@/hooks/use-deferred-query";

type QueryViewProps<Data> = {
    query: QueryState<Data>;
    skeleton: ReactNode;
    children: (data: Data) => ReactNode;
};

/** Renders the data of `query`, `skeleton` while it loads, or an error with a retry. */
export default function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
    const { t } = useTranslation();

    if (query.isError) {
        return (
            <EmptyState
                icon="alert-circle-outline"
                title={t("loadFailed.title")}
                message={t("loadFailed.message")}
                action={{ label: t("actions.retry"), onPress: () => query.refetch() }}
            />
        );
    }
    return query.data === undefined ? skeleton : children(query.data);
}
