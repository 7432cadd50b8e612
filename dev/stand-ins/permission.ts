import type {Permission} from '../../services/system';

interface Permitting {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
}

/** A user who says yes when asked, unless the permission is denied already. */
export const permitting = (state: {permission: Permission}): Permitting => ({
  permission: async () => state.permission,
  requestPermission: async () => {
    if (state.permission === 'undecided') {
      state.permission = 'granted';
    }
    return state.permission;
  },
});
