// Each function is serialized into the page, so it cannot refer to anything else in this module.

/** Multiplies every font size and line height, as a phone's text size setting does. */
export function applyTextScale(scale) {
  const elements = [...document.body.querySelectorAll("*")].filter(
    (element) =>
      element.matches("input, textarea") ||
      [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE),
  )
  const unscaled = elements
    .filter((element) => !element.dataset.scaled)
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element)
      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) }
    })
  for (const { element, fontSize, lineHeight } of unscaled) {
    element.dataset.scaled = "true"
    element.style.fontSize = `${fontSize * scale}px`
    if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`
  }
}

/** Scrolls to the top and returns the height that is hidden below the fold. */
export function resetScrollOffsets() {
  const scrollers = [...document.querySelectorAll("div")].filter((element) =>
    /auto|scroll/.test(getComputedStyle(element).overflowY),
  )
  for (const scroller of scrollers) scroller.scrollTop = 0
  return Math.max(0, ...scrollers.map((scroller) => scroller.scrollHeight - scroller.clientHeight))
}

/** Lists clipped text, overlapping text and controls under 44 points on the topmost layer. */
export function findLayoutDefects() {
  const tolerancePx = 1
  const root = [...document.querySelectorAll("[aria-modal]")].at(-1) ?? document.body
  const defects = new Set()
  const lineBoxes = []

  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT)
  while (walker.nextNode()) {
    const node = walker.currentNode
    if (!node.parentElement.checkVisibility()) continue
    // Words are measured singly, because a space may hang past the end of a wrapped line.
    for (const word of node.data.matchAll(/\S+/g)) {
      const range = new Range()
      range.setStart(node, word.index)
      range.setEnd(node, word.index + word[0].length)
      for (const box of range.getClientRects()) {
        let scroller = null
        for (let parent = node.parentElement; parent; parent = parent.parentElement) {
          const { overflowX, overflowY } = getComputedStyle(parent)
          if (overflowX === "visible") continue
          if (/auto|scroll/.test(overflowY)) scroller ??= parent
          const bounds = parent.getBoundingClientRect()
          const excessX = Math.max(bounds.left - box.left, box.right - bounds.right)
          const excessY = scroller ? 0 : Math.max(bounds.top - box.top, box.bottom - bounds.bottom)
          if (Math.max(excessX, excessY) > tolerancePx) defects.add(`Clipped: "${node.data}"`)
        }
        lineBoxes.push({ node, box, scroller })
      }
    }
  }

  lineBoxes.forEach((first, index) => {
    for (const second of lineBoxes.slice(index + 1)) {
      if (first.node.parentElement.contains(second.node) || first.scroller !== second.scroller)
        continue
      const width =
        Math.min(first.box.right, second.box.right) - Math.max(first.box.left, second.box.left)
      const height =
        Math.min(first.box.bottom, second.box.bottom) - Math.max(first.box.top, second.box.top)
      if (Math.min(width, height) > 2 * tolerancePx)
        defects.add(`Overlap: "${first.node.data}" and "${second.node.data}"`)
    }
  })

  const controlSelector =
    "input, textarea, [role=button], [role=link], [role=radio], [role=checkbox]"
  for (const control of root.querySelectorAll(controlSelector)) {
    const { width, height } = control.getBoundingClientRect()
    if (control.checkVisibility() && Math.min(width, height) < 44) {
      defects.add(`Target of ${width}x${height}: "${control.ariaLabel}"`)
    }
  }
  return [...defects]
}
