import type { PermissionAnswer, PermissionKind } from '../../App/Platform/Permissions/PermissionsPort';

/** Grants whatever `answers` does not name. */
export function fakePermissions() {
  const permissions = {
    answers: {} as Partial<Record<PermissionKind, PermissionAnswer>>,
    asked: [] as PermissionKind[],
    settingsOpened: 0,
    canOpenSettings: true,
    async request(kind: PermissionKind): Promise<PermissionAnswer> {
      permissions.asked.push(kind);
      return permissions.answers[kind] ?? 'granted';
    },
    async isGranted(kind: PermissionKind): Promise<boolean> {
      return permissions.asked.includes(kind) && (permissions.answers[kind] ?? 'granted') === 'granted';
    },
    async openSettings() {
      permissions.settingsOpened++;
    },
  };
  return permissions;
}
