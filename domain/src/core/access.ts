export const modules = ['finance', 'inventory', 'production', 'sales', 'hr', 'admin'] as const;
export type Module = (typeof modules)[number];

/** Held by a role that works in any of `modules`, or manages any of `manages`. */
export interface Rights {
  modules: readonly Module[];
  manages: readonly Module[];
}

/** `public` needs no token, `signedIn` no company, and `member` no particular role. */
export type Access = 'public' | 'signedIn' | 'member' | Rights;

export const worksIn = (...any: Module[]): Rights => ({ modules: any, manages: [] });
export const manages = (...any: Module[]): Rights => ({ modules: [], manages: any });
export const either = (...all: Rights[]): Rights => ({
  modules: all.flatMap((rights) => rights.modules),
  manages: all.flatMap((rights) => rights.manages),
});

export const allows = (role: Rights, access: Access): boolean =>
  typeof access === 'string' ||
  access.modules.some((module) => role.modules.includes(module)) ||
  access.manages.some((module) => role.manages.includes(module));
