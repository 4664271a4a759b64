import type { HelpArticle } from "@loftline/api-contract"

export const SPANISH_ARTICLES: HelpArticle[] = [
  {
    id: "estimate",
    title: "Cómo funciona la estimación",
    summary: "De dónde salen tu rango de altura y las puntuaciones.",
    sections: [
      {
        heading: "Altura comprimida, no la de la etiqueta",
        body: "Tu rango es la altura de una almohada con tu cabeza apoyada en ella. La altura de la etiqueta se mide sin peso encima, así que es mayor, a veces más del doble.",
      },
      {
        heading: "Tu rango",
        body: "De lado, la almohada llena el espacio entre tu cabeza y el colchón. Loftline toma la mitad de la diferencia entre el ancho de tus hombros y el de tu cabeza, y resta lo que se hunde el hombro. Boca arriba o boca abajo, parte de una pequeña fracción de tu estatura. El rango se extiende 1,5 cm (unas 0,6 pulgadas) hacia cada lado. En Resultados puedes ver cada uno de tus valores.",
      },
      {
        heading: "Las puntuaciones",
        body: "Cada almohada empieza con 100. Pierde 12 puntos por cada centímetro fuera de tu rango principal y 6 por cada otro rango que no cumple. Gana 8, sin pasar de 100, si querías relleno ajustable y lo tiene. Los empates se ordenan alfabéticamente. Los enlaces de afiliado y las donaciones nunca cambian una puntuación.",
      },
      {
        heading: "Un punto de partida",
        body: "Las fórmulas son para personas adultas y no tienen validación clínica. Si cambias de postura por la noche, puede que una sola altura no sirva para todas. Prueba una almohada varias noches y registra seguimientos para ver qué te resulta cómodo.",
      },
    ],
  },
  {
    id: "measuring",
    title: "Cómo medirte",
    summary: "Solo hace falta tu estatura. Así se toma cada medida.",
    sections: [
      {
        heading: "Estatura",
        body: "Ponte de espaldas a una pared, sin zapatos y mirando al frente. Apoya un libro plano sobre tu cabeza, marca la pared justo debajo y mide desde el suelo hasta la marca.",
      },
      {
        heading: "Peso",
        body: "Basta con un dato reciente. El peso solo cambia la estimación de los hombros por encima de 90 kg (unas 198 lb) o por debajo de 55 kg (unas 121 lb).",
      },
      {
        heading: "Contorno de cabeza",
        body: "Rodea la parte más ancha de tu cabeza con una cinta flexible, justo por encima de las cejas y las orejas. Si no tienes cinta, usa un cordón y mídelo con una regla. Si omites este dato, Loftline usa el ancho de cabeza típico de una persona adulta.",
      },
      {
        heading: "Postura y colchón",
        body: "Marca como principal la postura en la que pasas más tiempo. Tu colchón es blando si el hombro se hunde bastante y firme si apenas se hunde. Si tienes dudas, elige la opción intermedia.",
      },
      {
        heading: "Una almohada que ya tienes",
        body: "Colócala en el suelo y apoya la cabeza durante un minuto. Pide a alguien que mida desde el suelo hasta la parte más baja de tu cabeza. En Resultados, «Medir mi almohada» compara ese valor con tu rango.",
      },
    ],
  },
  {
    id: "photos",
    title: "Cómo tomar las fotos",
    summary: "Una foto de frente y otra de perfil, opcionales y analizadas en tu teléfono.",
    sections: [
      {
        heading: "Preparación",
        body: "Ponte de pie, sin nadie más y con luz uniforme, sin una ventana detrás ni espejos o retratos a la vista. Usa ropa ajustada y aparta el pelo de las orejas. El teléfono debe estar recto, a la altura del pecho y a unos cuatro pasos, para que se te vea de la cabeza a los pies.",
      },
      {
        heading: "Foto de frente",
        body: "Mira a la cámara con los brazos relajados a los lados. Deben verse la nariz, las dos orejas y los dos hombros. Las selfis, los brazos levantados y las manos en la cadera deforman los hombros, así que pide a alguien que tome la foto o usa el temporizador.",
      },
      {
        heading: "Foto de perfil",
        body: "Gira todo el cuerpo un cuarto de vuelta y mira al frente. Deben verse la nariz, y la oreja y el hombro más cercanos a la cámara.",
      },
      {
        heading: "Qué pasa después",
        body: "Loftline revisa cada foto y, si hay que repetirla, te dice por qué. Puedes aceptar o descartar las estimaciones de hombros y cabeza. No son medidas precisas, y no se ha demostrado que mejoren la estimación basada en tu estatura. Loftline nunca sube ni conserva las fotos, y siempre puedes continuar sin ellas.",
      },
    ],
  },
  {
    id: "materials",
    title: "Rellenos y materiales",
    summary: "Cómo se comporta cada relleno y hasta dónde llega el filtro de materiales.",
    sections: [
      {
        heading: "Espuma viscoelástica y látex",
        body: "Las espumas en bloque conservan buena parte de su altura. La viscoelástica se amolda despacio y se ablanda con el calor. El látex recupera su forma enseguida.",
      },
      {
        heading: "Espuma triturada",
        body: "Los trozos sueltos se comprimen más que un bloque. Muchas de estas almohadas tienen cierre, así que puedes añadir o quitar relleno para cambiar la altura.",
      },
      {
        heading: "Plumón, pluma y poliéster",
        body: "Son suaves y fáciles de moldear, y los que más se aplastan. Una almohada que parece alta puede quedar baja con el peso de tu cabeza.",
      },
      {
        heading: "Trigo sarraceno",
        body: "Las cáscaras se acomodan y casi no se comprimen. Son almohadas firmes y pesadas, y hacen algo de ruido cuando te mueves.",
      },
      {
        heading: "Materiales que quieres evitar",
        body: "Loftline descarta las almohadas que, según los datos disponibles, contienen en el relleno o en la funda un material que evitas. Algunos fabricantes no indican todos los materiales, y los productos cambian. Si tienes alguna alergia, confirma los materiales con el fabricante. Las alturas comprimidas del catálogo no se han medido: se estiman según la altura, el relleno y la firmeza.",
      },
    ],
  },
  {
    id: "professional",
    title: "Cuándo consultar a un profesional",
    summary: "Loftline te orienta al elegir almohada. No puede evaluar síntomas.",
    sections: [
      {
        heading: "Habla con un profesional de la salud",
        body: "Consulta a un médico o fisioterapeuta si tienes entumecimiento u hormigueo en los brazos, tuviste una lesión o cirugía de cuello en los últimos 12 meses, te despiertas con dolores de cabeza intensos o tienes un dolor que va en aumento. Hazlo también ante cualquier molestia que persista o te preocupe.",
      },
      {
        heading: "Busca atención urgente",
        body: "Llama al número de emergencias de tu zona si tienes debilidad repentina, dificultad para hablar o caminar, un dolor de cabeza súbito y muy intenso, rigidez de cuello con fiebre o dolor de cuello tras una caída o un accidente.",
      },
      {
        heading: "Por qué se pausan las recomendaciones",
        body: "Si respondes que sí a alguna pregunta de seguridad, Loftline no sugiere almohadas. Aun así puedes leer tu estimación, solo con fines educativos. Loftline no diagnostica, no indica tratamientos ni promete alivio, y el consejo de un profesional siempre va primero.",
      },
    ],
  },
  {
    id: "privacy",
    title: "Tu privacidad y tus datos",
    summary: "Qué se queda en tu teléfono y qué guarda una cuenta.",
    sections: [
      {
        heading: "En tu teléfono",
        body: "Tus medidas, respuestas de seguridad, ajustes guardados y seguimientos se quedan en tu teléfono. Nunca se suben, aunque inicies sesión. Para pasarlos a otro teléfono, crea una copia de seguridad en Configuración y restáurala allí. Si eliminas la aplicación, también se eliminan.",
      },
      {
        heading: "En tu cuenta",
        body: "La cuenta es opcional. Guarda tu correo, tu forma de iniciar sesión y los resultados en la nube que ya estén vinculados a ella. Las contraseñas y los códigos de recuperación se almacenan de forma que no se pueden leer. El servidor cuenta durante poco tiempo los intentos de inicio de sesión para impedir que alguien adivine tu contraseña.",
      },
      {
        heading: "Exportar o eliminar",
        body: "En la pantalla Cuenta, «Exportar mis datos» crea un archivo con los datos de tu cuenta y tus resultados en la nube. «Eliminar cuenta» los borra para siempre y cierra tu sesión en todos los dispositivos. Ninguna de las dos opciones afecta a los ajustes guardados en tu teléfono.",
      },
    ],
  },
  {
    id: "sign-in",
    title: "Inicio de sesión y códigos de recuperación",
    summary: "Cómo volver a entrar en tu cuenta.",
    sections: [
      {
        heading: "Guarda tu código de recuperación",
        body: "Loftline no envía correos. Cuando creas una cuenta con contraseña, te muestra un código de recuperación una sola vez. Guárdalo en un gestor de contraseñas o en papel.",
      },
      {
        heading: "Si olvidas tu contraseña",
        body: "Elige «Olvidé mi contraseña» y escribe tu correo, el código y una contraseña nueva. Recibirás otro código y se cerrará la sesión en tus demás dispositivos. Sin la contraseña ni el código, no es posible recuperar la cuenta.",
      },
      {
        heading: "¿No encuentras tus resultados en la nube?",
        body: "Cada forma de iniciar sesión es una cuenta distinta, aunque el correo sea el mismo. Cierra la sesión y vuelve a entrar como lo hiciste la primera vez.",
      },
    ],
  },
]
