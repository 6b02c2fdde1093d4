import type { Flag } from '../domain/permissions.js';
import type { Member, SignIn } from './auth/identify.js';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not public. */
    signIn: SignIn;
    /** Set on every route that has no `access`. */
    actor: Member;
  }

  interface FastifyContextConfig {
    /** Without it, the caller must be an active member of the council. */
    access?: 'public' | 'account';
    /** The member must hold at least one of these. */
    flags?: Flag[];
  }
}
