/** UNFINISHED */
export default function BackupSync(): null {
    return null;
}
