export function SidebarPlaylists() {
  return null;
}
