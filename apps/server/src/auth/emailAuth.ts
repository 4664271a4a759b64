import type { AuthResponse, EmailAuthRequest } from "@loftline/api-contract"
import { and, eq } from "drizzle-orm"

import { hashNewPassword, verifyPassword } from "./passwords"
import { generateRecoveryCode, hashSecret } from "./secrets"
import { createSession } from "./sessions"
import { type Database, runTransaction } from "../database/connection"
import { sessions, users } from "../database/schema"
import { ApiError } from "../http/errors"

type RecoveryRequest = Extract<EmailAuthRequest, { mode: "recover" }>

const matchEmailAccount = (email: string) =>
  and(eq(users.provider, "email"), eq(users.subject, email))

async function signUp(database: Database, { email, password }: EmailAuthRequest) {
  const passwordHash = await hashNewPassword(password)
  const { recoveryCode, recoveryCodeHash } = generateRecoveryCode()
  return runTransaction(database, async (transaction) => {
    const [user] = await transaction
      .insert(users)
      .values({ provider: "email", subject: email, email, passwordHash, recoveryCodeHash })
      .onConflictDoNothing()
      .returning()
    if (!user) throw new ApiError("emailTaken", "A password account with this email exists")
    return { ...(await createSession(transaction, user)), recoveryCode }
  })
}

async function signIn(database: Database, { email, password }: EmailAuthRequest) {
  const rejection = new ApiError("invalidCredentials", "email or password is incorrect")
  const [user] = await database.select().from(users).where(matchEmailAccount(email))
  if (!(await verifyPassword(password, user?.passwordHash)) || !user) throw rejection
  return runTransaction(database, async (transaction) => {
    // A recovery or deletion during the verification must not leave this session behind.
    const [lockedUser] = await transaction
      .select()
      .from(users)
      .where(eq(users.id, user.id))
      .for("share")
    if (lockedUser?.passwordHash !== user.passwordHash) throw rejection
    return createSession(transaction, user)
  })
}

async function recoverAccount(database: Database, request: RecoveryRequest) {
  const passwordHash = await hashNewPassword(request.password)
  const { recoveryCode, recoveryCodeHash } = generateRecoveryCode()
  return runTransaction(database, async (transaction) => {
    const [user] = await transaction
      .update(users)
      .set({ passwordHash, recoveryCodeHash })
      .where(
        and(
          matchEmailAccount(request.email),
          eq(users.recoveryCodeHash, hashSecret(request.recoveryCode)),
        ),
      )
      .returning()
    if (!user) throw new ApiError("invalidRecoveryCode", "email or recoveryCode is incorrect")
    await transaction.delete(sessions).where(eq(sessions.userId, user.id))
    return { ...(await createSession(transaction, user)), recoveryCode }
  })
}

export function authenticateWithEmail(
  database: Database,
  request: EmailAuthRequest,
): Promise<AuthResponse> {
  if (request.mode === "recover") return recoverAccount(database, request)
  return request.mode === "signUp" ? signUp(database, request) : signIn(database, request)
}
