import type { product as english } from "../en/product"
import type { Translation } from "../types"

export const product: Translation<typeof english> = {
  title: "Detalles de la almohada",
  compressedHeight: "Altura comprimida estimada",
  compressedNote: "Estimada según su altura, relleno y firmeza. No se ha medido.",
  thisPillow: "Esta almohada",
  fit: "Cómo se adapta a ti",
  specs: "Especificaciones",
  loft: "Altura sin comprimir",
  loftKind: {
    single: "Altura sin peso encima",
    contour: "Lado alto de un perfil de %{range}",
    range: "Publicada como %{range}",
    fillSetting: "El fabricante sugiere rellenarla hasta %{range}",
  },
  unconfirmed: "%{value} (sin confirmar)",
  adjustmentRange: "Rango de regulación",
  firmness: "Firmeza",
  firmnessLevel: { "1": "Muy suave", "2": "Suave", "3": "Media", "4": "Media-firme", "5": "Firme" },
  notListed: "No se indica",
  fill: "Relleno",
  materials: "Materiales",
  coverUnknown: "Se desconoce el material de la funda",
  adjustable: "Ajustable",
  provenance: "Origen de los datos",
  checkedOn: "Datos revisados",
  checkedNote: "El día en que leímos la fuente; no es una consulta en tiempo real",
  source: "Fuente",
  sourceKind: {
    manufacturer: "Fabricante",
    retailer: "Ficha de una tienda",
    review: "Reseña de terceros",
  },
  sourceDate: "Fecha de la fuente",
  affiliate: "Enlace de afiliado",
  affiliateNote: "Nunca influye en la puntuación ni en el orden",
  confirm:
    "Los detalles, los precios y la disponibilidad pueden cambiar. Confírmalos con el fabricante, sobre todo si tienes alguna alergia.",
  linkHint: {
    brand: "Abre el sitio de la marca. Busca %{model}, %{variant}.",
    product: "Comprueba que la página muestre %{model}, %{variant}.",
  },
  urlLanguage: { zh: "La página está en chino." },
  openPage: "Abrir página del fabricante",
}
