import type { Flag } from '../domain/permissions.js';
import type { Member, SignIn } from './auth/identify.js';
import type { Sender } from './held/sender.js';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not public. */
    signIn: SignIn;
    /** Set on every route that has no `access`. */
    actor: Member;
    /** Set where `access` is `sender`, which also lets in a leaver who may still hand in. */
    sender: Sender;
  }

  interface FastifyContextConfig {
    /** Without it, the caller must be an active member of the council. */
    access?: 'public' | 'account' | 'sender';
    spendsHandIn?: true;
    /** The member must hold at least one of these. */
    flags?: Flag[];
  }
}
