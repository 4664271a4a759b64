import type { account as english } from "../en/account"
import type { Translation } from "../types"

export const account: Translation<typeof english> = {
  title: "Cuenta",
  introduction: {
    signIn: "Opcional, para ver tus resultados en la nube. Tus ajustes guardados nunca se suben.",
    signUp: "No hace falta verificar el correo. Tus ajustes guardados nunca se suben.",
    recover: "Escribe el código de recuperación que guardaste y elige una contraseña nueva.",
  },
  heading: { signIn: "Inicia sesión", signUp: "Crea una cuenta", recover: "Recupera tu cuenta" },
  submit: { signIn: "Iniciar sesión", signUp: "Crear cuenta", recover: "Cambiar contraseña" },
  switchTo: {
    signIn: "Volver al inicio de sesión",
    signUp: "Crear una cuenta",
    recover: "Olvidé mi contraseña",
  },
  field: {
    email: "Correo electrónico",
    password: "Contraseña",
    newPassword: "Contraseña nueva",
    recoveryCode: "Código de recuperación",
  },
  passwordHint: "Al menos %{min} caracteres.",
  showPassword: "Mostrar contraseña",
  hidePassword: "Ocultar contraseña",
  invalid: {
    email: "Escribe un correo, como nombre@example.com.",
    password: "Escribe tu contraseña.",
    newPassword: "Elige una contraseña de %{min} a %{max} caracteres.",
    recoveryCode: "Escribe los %{length} caracteres de tu código.",
  },
  providers: {
    title: "Otras formas de entrar",
    loading: "Cargando las opciones de inicio de sesión",
    continueWith: "Continuar con %{provider}",
    name: { apple: "Apple", google: "Google", microsoft: "Microsoft", email: "correo" },
  },
  connection: {
    title: "Necesitas conexión para iniciar sesión",
    signIn: "Las evaluaciones y los ajustes guardados funcionan sin conexión.",
    export: "Tus datos no se exportaron. Conéctate e inténtalo de nuevo.",
    deletion: "No se confirmó la eliminación. Conéctate e inténtalo de nuevo.",
  },
  failure: {
    invalidCredentials: "El correo y la contraseña no coinciden.",
    emailTaken: "Este correo ya tiene una cuenta. Inicia sesión.",
    passwordTooCommon: "Esa contraseña es muy fácil de adivinar. Elige otra.",
    invalidRecoveryCode: "El correo y el código de recuperación no coinciden.",
    rateLimited: "Demasiados intentos. Espera 15 minutos e inténtalo de nuevo.",
    shareFailed: "No se pudo compartir el archivo. Revisa el espacio libre e inténtalo de nuevo.",
    provider: "No se completó el inicio de sesión con %{provider}. Inténtalo de nuevo.",
    unexpected: "Algo salió mal. Inténtalo de nuevo.",
  },
  notice: {
    sessionEnded: {
      title: "Tu sesión se cerró",
      message: "Vuelve a iniciar sesión para ver tus resultados en la nube.",
    },
    sessionNotStored: {
      title: "Este teléfono no pudo guardar tu sesión",
      message: "La sesión terminará al cerrar la aplicación.",
    },
    accountDeleted: {
      title: "Tu cuenta se eliminó",
      message: "Los ajustes guardados en este teléfono siguen aquí.",
    },
  },
  recovery: {
    heading: "Guarda tu código",
    message: "Lo necesitarás si olvidas la contraseña, y solo se muestra una vez.",
    advice:
      "Guárdalo en un gestor de contraseñas o en papel. Sustituye a cualquier código anterior.",
    copy: "Copiar código",
    copied: "Código copiado",
    copyFailed: "No se pudo copiar el código. Anótalo.",
    confirm: "Ya guardé mi código",
  },
  signedInWith: "Sesión iniciada con %{provider}",
  accountId: "ID de la cuenta",
  dataSection: "Tus datos",
  export: "Exportar mis datos",
  exportNote: "Solo la cuenta y los resultados en la nube. Tus ajustes guardados nunca se suben.",
  exporting: "Preparando tu archivo…",
  signOut: "Cerrar sesión",
  deletion: {
    open: "Eliminar cuenta",
    title: "¿Eliminar tu cuenta?",
    message:
      "Tu acceso y tus resultados en la nube se borrarán para siempre. Los ajustes guardados en este teléfono se conservan.",
    instruction: "Escribe «DELETE» para confirmar",
    confirm: "Eliminar para siempre",
  },
}
