import type { HelpArticle } from "@loftline/api-contract"

export const ENGLISH_ARTICLES: HelpArticle[] = [
  {
    id: "estimate",
    title: "How the estimate works",
    summary: "Where your height range and the match scores come from.",
    sections: [
      {
        heading: "Compressed height, not label height",
        body: "Your range is the height of a pillow with your head resting on it. The loft on a label is measured with nothing on the pillow, so it is higher, sometimes by more than double.",
      },
      {
        heading: "Your range",
        body: "On your side, a pillow fills the gap between your head and the mattress. Loftline takes half the difference between your shoulder breadth and your head width, then subtracts how far your shoulder sinks. On your back or stomach, it starts from a small share of your height. The range extends 1.5 cm (about 0.6 in) each way. “How we got this” on Results shows each of your numbers.",
      },
      {
        heading: "Match scores",
        body: "Every pillow starts at 100. It loses 12 points for each centimeter outside your primary range, and 6 for each other range it misses. It gains 8, up to 100, if you wanted adjustable fill and it has it. Equal scores are listed alphabetically. Affiliate links and donations never change a score.",
      },
      {
        heading: "A starting point",
        body: "The formulas are for adults and have not been clinically validated. If you change position at night, one height may not suit every position. Try a pillow for several nights and record follow-ups to see what is comfortable for you.",
      },
    ],
  },
  {
    id: "measuring",
    title: "Measuring yourself",
    summary: "Only your height is required. Here is how to take each measurement.",
    sections: [
      {
        heading: "Height",
        body: "Stand barefoot with your back to a wall and look straight ahead. Hold a book flat on your head, mark the wall under it, and measure from the floor to the mark.",
      },
      {
        heading: "Weight",
        body: "A recent figure is enough. Weight changes the shoulder estimate only above 90 kg (about 198 lb) or below 55 kg (about 121 lb).",
      },
      {
        heading: "Head circumference",
        body: "Wrap a soft tape around the widest part of your head, just above your eyebrows and ears. With no tape, use a string and lay it along a ruler. If you skip this, Loftline uses a typical adult head width.",
      },
      {
        heading: "Position and mattress",
        body: "Mark the position you spend the most time in as primary. Choose soft if your shoulder sinks well into the mattress, firm if it barely sinks, and medium if you are unsure.",
      },
      {
        heading: "A pillow you already own",
        body: "Lay it on the floor and rest your head on it for a minute. Ask someone to measure from the floor to the underside of your head. “Check my pillow”, on Results, compares that number with your range.",
      },
    ],
  },
  {
    id: "photos",
    title: "Taking the photos",
    summary: "An optional front and side photo, analyzed on your phone.",
    sections: [
      {
        heading: "Set up",
        body: "Stand alone in even light, with no window behind you and no mirror or portrait in view. Wear a fitted top and keep your hair clear of your ears. The phone should be level, at chest height and about four steps away, so that it shows you from head to feet.",
      },
      {
        heading: "Front photo",
        body: "Face the camera with your arms relaxed at your sides. Your nose, both ears and both shoulders must be visible. Selfies, raised arms and hands on hips distort your shoulders, so ask someone else to take it or use a timer.",
      },
      {
        heading: "Side photo",
        body: "Turn your whole body a quarter turn and look straight ahead. Your nose and the ear and shoulder nearest the camera must be visible.",
      },
      {
        heading: "What happens next",
        body: "Loftline checks each photo and tells you why if it needs a retake. You can accept or discard the shoulder and head estimates. They are not precise measurements, and they have not been shown to be better than the estimate from your height. The photos are never uploaded or kept by Loftline, and you can always continue without them.",
      },
    ],
  },
  {
    id: "materials",
    title: "Fills and materials",
    summary: "How each fill behaves, and what the material filter can and cannot do.",
    sections: [
      {
        heading: "Memory foam and latex",
        body: "Solid foams keep much of their height. Memory foam shapes itself slowly and softens with warmth. Latex springs back quickly.",
      },
      {
        heading: "Shredded foam",
        body: "Loose pieces compress more than a solid block. Many of these pillows have a zipper, so you can add or remove fill to change the height.",
      },
      {
        heading: "Down, feather and polyester",
        body: "These are soft and easy to shape, and they flatten the most. A pillow that looks tall can end up low under your head.",
      },
      {
        heading: "Buckwheat",
        body: "The hulls shift into place and barely compress. These pillows are firm and heavy, and they rustle when you move.",
      },
      {
        heading: "Materials to avoid",
        body: "Loftline leaves out any pillow known to contain a material you avoid, in its fill or its cover. Some makers don’t list every material, and products change. If you have an allergy, confirm the materials with the manufacturer. Compressed heights in the catalog are estimated from loft, fill and firmness, not measured.",
      },
    ],
  },
  {
    id: "professional",
    title: "When to see a professional",
    summary: "Loftline offers fitting guidance. It can’t assess symptoms.",
    sections: [
      {
        heading: "Talk to a health professional",
        body: "Ask a doctor or physical therapist if you have numbness or tingling in your arms, had a neck injury or surgery in the last 12 months, wake with severe headaches, or have pain that is getting worse. Do the same for any discomfort that lasts or worries you.",
      },
      {
        heading: "Get urgent care",
        body: "Call your local emergency number if you have sudden weakness, trouble speaking or walking, a sudden very severe headache, a stiff neck with a fever, or neck pain after a fall or an accident.",
      },
      {
        heading: "Why matching pauses",
        body: "After a yes to any safety question, Loftline suggests no pillows. You can still read your estimate, for education only. Loftline does not diagnose, prescribe treatment or promise relief, and a professional’s advice always comes first.",
      },
    ],
  },
  {
    id: "privacy",
    title: "Privacy and your data",
    summary: "What stays on your phone, and what an account holds.",
    sections: [
      {
        heading: "On your phone",
        body: "Your measurements, safety answers, saved fits and follow-ups stay on your phone. They are never uploaded, even when you are signed in. To move them to a new phone, create a backup file in Settings and restore it there. Deleting the app deletes them too.",
      },
      {
        heading: "In your account",
        body: "An account is optional. It holds your email address, how you sign in and any cloud results already linked to it. Passwords and recovery codes are stored in a form that can’t be read back. The server briefly counts sign-in attempts to block password guessing.",
      },
      {
        heading: "Export or delete",
        body: "On the Account screen, “Export my data” creates a file with your account details and cloud results. “Delete account” removes them permanently and signs you out on every device. Neither one touches the fits on your phone.",
      },
    ],
  },
  {
    id: "sign-in",
    title: "Signing in and recovery codes",
    summary: "How to get back into your account.",
    sections: [
      {
        heading: "Keep your recovery code",
        body: "Loftline sends no email. When you create an account with a password, it shows a recovery code once. Keep it in a password manager or on paper.",
      },
      {
        heading: "If you forget your password",
        body: "Choose “Forgot password”, then enter your email, the code and a new password. You get a new code, and your other devices are signed out. Without the password or the code, the account can’t be recovered.",
      },
      {
        heading: "Can’t find your cloud results?",
        body: "Each way of signing in is a separate account, even with the same email address. Sign out, then sign in the way you did the first time.",
      },
    ],
  },
]
