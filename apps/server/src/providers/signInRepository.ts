import type { ProviderId, ProviderStartQuery, Session } from "@loftline/api-contract"
import { and, eq, gt, sql } from "drizzle-orm"

import type { AuthorizationChecks, Identity } from "./openIdProvider"
import { generateSecret, hashSecret } from "../auth/secrets"
import { createSession } from "../auth/sessions"
import {
  type Database,
  getFutureTimestamp,
  type Queryable,
  runTransaction,
} from "../database/connection"
import { appleGrants, authorizationRequests, signInCodes, users } from "../database/schema"
import { ApiError } from "../http/errors"

const AUTHORIZATION_LIFETIME_SECONDS = 30 * 60
const SIGN_IN_CODE_LIFETIME_SECONDS = 60

export async function createAuthorizationRequest(
  database: Queryable,
  provider: ProviderId,
  appRequest: ProviderStartQuery,
): Promise<AuthorizationChecks> {
  const [state, nonce, codeVerifier] = [generateSecret(), generateSecret(), generateSecret()]
  await database.insert(authorizationRequests).values({
    stateHash: hashSecret(state),
    provider,
    nonce,
    codeVerifier,
    appRequest,
    expiresAt: getFutureTimestamp(AUTHORIZATION_LIFETIME_SECONDS),
  })
  return { state, nonce, codeVerifier }
}

export async function consumeAuthorizationRequest(
  database: Queryable,
  provider: ProviderId,
  state: string,
) {
  const [authorization] = await database
    .delete(authorizationRequests)
    .where(
      and(
        eq(authorizationRequests.stateHash, hashSecret(state)),
        eq(authorizationRequests.provider, provider),
        gt(authorizationRequests.expiresAt, sql`now()`),
      ),
    )
    .returning()
  if (!authorization) {
    throw new ApiError("invalidRequest", "state is unknown, used or expired; sign in again")
  }
  return { ...authorization, state }
}

/** Matches on provider and subject only. Addresses are unverified and never link accounts. */
export async function upsertProviderUser(
  transaction: Queryable,
  provider: ProviderId,
  { subject, email, appleGrant }: Identity,
) {
  const [user] = await transaction
    .insert(users)
    .values({ provider, subject, email })
    .onConflictDoUpdate({
      target: [users.provider, users.subject],
      set: { email: sql`coalesce(excluded.email, ${users.email})` },
    })
    .returning()
  if (!user) throw new Error("The upsert into users returned no row")
  if (appleGrant) {
    await transaction
      .insert(appleGrants)
      .values({ userId: user.id, ...appleGrant })
      .onConflictDoUpdate({ target: [appleGrants.userId, appleGrants.clientId], set: appleGrant })
  }
  return user
}

export async function createSignInCode(
  transaction: Queryable,
  userId: string,
  codeChallenge: string,
): Promise<string> {
  const code = generateSecret()
  await transaction.insert(signInCodes).values({
    codeHash: hashSecret(code),
    userId,
    codeChallenge,
    expiresAt: getFutureTimestamp(SIGN_IN_CODE_LIFETIME_SECONDS),
  })
  return code
}

export async function redeemSignInCode(
  database: Database,
  code: string,
  codeVerifier: string,
): Promise<Session> {
  const rejection = new ApiError(
    "invalidSignInCode",
    "code is unknown, used or expired, or codeVerifier does not match it",
  )
  // Outside the transaction, so that a wrong verifier also uses up the code.
  const [issued] = await database
    .delete(signInCodes)
    .where(and(eq(signInCodes.codeHash, hashSecret(code)), gt(signInCodes.expiresAt, sql`now()`)))
    .returning()
  if (issued?.codeChallenge !== hashSecret(codeVerifier)) throw rejection
  return runTransaction(database, async (transaction) => {
    const [user] = await transaction
      .select()
      .from(users)
      .where(eq(users.id, issued.userId))
      .for("share")
    if (!user) throw rejection
    return createSession(transaction, user)
  })
}
