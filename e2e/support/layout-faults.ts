/// <reference lib="dom" />

/** Runs in the page, so it can use nothing outside itself. Looks at the screen or dialog on top. */
export function layoutFaults(): string[] {
  const TOUCH = 44
  const ROLES = ['button', 'link', 'tab', 'radio', 'switch', 'checkbox', 'textbox', 'searchbox', 'slider']
  /** A longer run of letters is a handle or an address, which may have to break. */
  const LONGEST_WORD = 15
  const top = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body
  const faults = new Set<string>()

  const isShown = (element: Element) =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
    !element.closest('[aria-hidden="true"], [inert]')
  const nameOf = (element: Element) =>
    (element.getAttribute('aria-label') ?? element.textContent).trim().slice(0, 50)
  const isTappable = (element: Element | null) =>
    element !== null && getComputedStyle(element).cursor === 'pointer'

  function checkControl(element: HTMLElement) {
    const hasRole = ROLES.includes(element.role ?? '') || element.matches('button, a[href], input, textarea')
    const startsTapArea = isTappable(element) && !isTappable(element.parentElement)
    if (!hasRole && !startsTapArea) return
    if (!hasRole) faults.add(`No role: ${element.outerHTML.slice(0, 160)}`)
    if (nameOf(element) === '') faults.add(`No name: ${element.outerHTML.slice(0, 160)}`)
    checkEdges(element)
    const { offsetWidth: width, offsetHeight: height } = element
    if (width < TOUCH || height < TOUCH) faults.add(`Only ${width} × ${height}: ${nameOf(element)}`)
  }

  /** Chips and the map are meant to run past the edge. */
  function mayOverflow(element: Element | null): boolean {
    if (!element) return false
    const { overflowX, textOverflow, webkitLineClamp } = getComputedStyle(element)
    const isCutShort = textOverflow === 'ellipsis' || webkitLineClamp !== 'none'
    const pans = overflowX === 'auto' || element.matches('.leaflet-container')
    return isCutShort || pans || mayOverflow(element.parentElement)
  }

  function checkText(node: Node, element: Element) {
    const range = document.createRange()
    for (const { 0: word, index } of (node.textContent ?? '').matchAll(/[\p{L}\p{N}_]+/gu)) {
      range.setStart(node, index)
      range.setEnd(node, index + word.length)
      const lines = new Set([...range.getClientRects()].map((piece) => piece.top))
      if (word.length <= LONGEST_WORD && lines.size > 1) faults.add(`Word split: ${word}`)
    }
    checkEdges(element)
  }

  function checkEdges(element: Element) {
    if (mayOverflow(element)) return
    const { left, right } = element.getBoundingClientRect()
    for (let box = element.parentElement; box; box = box.parentElement) {
      const { borderLeftWidth, overflowX } = getComputedStyle(box)
      const edges = box.getBoundingClientRect()
      const isFrame = borderLeftWidth !== '0px' || overflowX === 'hidden'
      if (isFrame && (left < edges.left - 1 || right > edges.right + 1))
        faults.add(`Overflows: ${nameOf(element)}`)
    }
  }

  for (const element of [...top.querySelectorAll('*')].filter(isShown)) {
    if (!(element instanceof HTMLElement)) continue
    checkControl(element)
    for (const node of element.childNodes) if (node instanceof Text) checkText(node, element)
  }
  if (document.documentElement.scrollWidth > innerWidth) faults.add('The page scrolls sideways')
  return [...faults]
}
