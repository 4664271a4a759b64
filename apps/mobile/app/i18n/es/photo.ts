import type { photo as english } from "../en/photo"
import type { Translation } from "../types"

export const photo: Translation<typeof english> = {
  title: "Revisión con fotos",
  skip: "Continuar sin fotos",
  earlier: {
    notice: "Ya aceptaste estimaciones de otras fotos. Si continúas sin fotos, se quitarán.",
    keep: "Conservar mis estimaciones anteriores",
  },
  entry: {
    hint: "Opcional. Estima tus hombros y tu cabeza con dos fotos que no salen de este teléfono.",
    acceptedHint: "Tus resultados usan estas estimaciones. Entra para tomar fotos nuevas.",
    remove: "Quitar las estimaciones de las fotos",
    removed: "Se quitaron las estimaciones de las fotos",
    invalidated:
      "Las estimaciones de tus fotos se descartaron porque se calcularon con tu estatura anterior. Repite la revisión con fotos para obtener otras.",
  },
  heightRequired: {
    title: "Primero indica tu estatura",
    body: "Tu estatura define la escala de las fotos.",
  },
  consent: {
    title: "Tus fotos no salen de este teléfono",
    body: "Al añadir una foto, aceptas que Loftline la analice aquí. Nunca se sube ni se guarda. Solo se conservan las estimaciones que aceptes.",
  },
  guide: {
    title: "Antes de empezar",
    hint: "Pide a alguien que tome las dos fotos. Usa ropa ajustada y lleva el pelo detrás de las orejas.",
    wholeBody: "Cuerpo entero en la foto",
    armsDown: "Brazos abajo, relajados",
    evenLight: "Luz uniforme y de frente",
    phoneLevel: "Teléfono recto, frente al pecho",
  },
  view: { front: "Foto de frente", side: "Foto de perfil" },
  instruction: {
    front: "Ponte de pie y mira a la cámara.",
    side: "Gira un hombro hacia la cámara y mira hacia delante.",
  },
  take: "Tomar foto",
  retake: "Repetir",
  pick: "Elegir de la galería",
  previewLabel: "%{view}, con los puntos de referencia detectados",
  progress: {
    decoding: "Abriendo la foto…",
    loadingModels: "Preparando la revisión…",
    analyzing: "Revisando la foto…",
  },
  passed: "Foto válida",
  passedDetail: {
    front: "Encontramos a una persona, con la cabeza y los dos hombros a la vista.",
    side: "Encontramos a una persona de perfil.",
  },
  reason: {
    noPerson: "No se encontró a nadie",
    multiplePeople: "Más de una persona",
    blurry: "Borrosa",
    darkOrUneven: "Luz escasa o desigual",
    landmarksMissing: "Faltan puntos de referencia",
  },
  tip: {
    noPerson: "Colócate en el centro de la imagen, a unos cuatro pasos de la cámara.",
    multiplePeople: "Posa a solas, lejos de espejos y de retratos.",
    blurry: "Mantén el teléfono quieto y toca la cara para enfocar.",
    dark: "Enciende más luces o ponte frente a una ventana.",
    backlit: "El fondo tiene mucha más luz que tú. Gírate hacia la luz.",
    sideLit: "Tienes un lado en sombra. Muévete hasta que la luz llegue a ambos lados.",
    tooClose: "Una selfi queda demasiado cerca. Pide a alguien que tome la foto a cuatro pasos.",
    tooFar: "Acércate hasta que tu cuerpo ocupe casi toda la imagen.",
    outOfFrame: "Retrocede hasta que la cabeza y los hombros queden dentro de la imagen.",
    faceHidden: "Evita que el pelo, un gorro o las manos te tapen la cara y las orejas.",
    notFacingCamera: "Orienta la cara y los dos hombros hacia la cámara.",
    notInProfile: "Gira todo el cuerpo hasta que un hombro apunte a la cámara.",
    armsRaised: "Baja los brazos y déjalos caer a los lados.",
    handsOnHips: "Quita las manos de la cadera y deja caer los brazos.",
    implausibleDimensions:
      "No pudimos trazar tus hombros. Prueba con ropa ajustada frente a una pared lisa.",
  },
  errorTitle: "Sin revisar",
  error: {
    unreadable: "Este archivo no se puede abrir como foto. Toma una nueva o elige otra.",
    tooSmall: "Esta imagen es demasiado pequeña. Elige la foto en su tamaño original.",
    analysisFailed:
      "No se pudo hacer la revisión en este teléfono. Inténtalo de nuevo o continúa sin fotos.",
  },
  pickerNotice: {
    cancelled: "No se eligió ninguna foto.",
    cameraDenied:
      "El acceso a la cámara está desactivado. Elige una foto de la galería o permite la cámara en la configuración del teléfono.",
    cameraFailed: "La cámara no se abrió. Inténtalo de nuevo o elige una foto de la galería.",
    galleryFailed: "No se pudo obtener esa foto de la galería. Inténtalo de nuevo o elige otra.",
  },
  estimates: {
    title: "Según tus fotos",
    label: "Estimación",
    withPhotos: "La altura de tu almohada con estas estimaciones, en un %{mattress}.",
    withoutPhotos: "Sin fotos: %{range}",
    unchanged: "El rango es el mismo sin fotos.",
    caveat:
      "Las dimensiones obtenidas de fotos son solo estimaciones, combinadas con lo habitual para tu estatura. No son medidas precisas ni una evaluación médica.",
    accept: "Aceptar estimaciones",
    accepted: "Se añadieron las estimaciones de las fotos",
    discard: "Descartar estimaciones",
    discarded: "Se descartaron las fotos y las estimaciones",
  },
}
