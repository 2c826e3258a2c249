import { format } from "date-fns/format";
import type { ReactNode } from "react";

import SettingsRow from "@/components/controls/SettingsRow";
import Banner from "@/components/ui/Banner";
import RowGroup from "@/components/ui/RowGroup";
import ScreenScrollView from "@/components/ui/ScreenScrollView";
import Section from "@/components/ui/Section";

import type { FakeNotifications } from "../../fakes/fake-notifications";

type NotificationListProps = { notifications: FakeNotifications };

/** The scheduled notifications, each of which can be tapped before it is due. */
export default function NotificationList({ notifications }: NotificationListProps): ReactNode {
    return (
        <ScreenScrollView>
            <Section title="Scheduled notifications">
                {notifications.schedule.length === 0 && (
                    <Banner tone="info" message="Nothing is scheduled. In Slovko, open More, then Notifications." />
                )}
                <RowGroup testID="scheduled-notifications">
                    {notifications.schedule.map(({ id, date, title, body, url }) => (
                        <SettingsRow
                            key={id}
                            label={title}
                            description={`${format(date, "d MMM, HH:mm")} · ${body}`}
                            onPress={() => notifications.tapNotification(url)}
                        />
                    ))}
                </RowGroup>
            </Section>
        </ScreenScrollView>
    );
}
