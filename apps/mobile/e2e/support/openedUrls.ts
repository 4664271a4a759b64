/** Replaces window.open with a recorder, which keeps the tests away from real sites. */
export function recordOpenedUrls(page) {
  return page.evaluate(() => {
    window.openedUrls = []
    window.open = (url) => window.openedUrls.push(url)
  })
}

export function listOpenedUrls(page) {
  return page.evaluate(() => window.openedUrls)
}
