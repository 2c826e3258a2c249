/** UNFINISHED */
export default function BubbleSync(): null {
    return null;
}
