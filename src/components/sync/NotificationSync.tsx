/** UNFINISHED */
export default function NotificationSync(): null {
    return null;
}
