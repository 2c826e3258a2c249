/** UNFINISHED */
export default function WallpaperSync(): null {
    return null;
}
