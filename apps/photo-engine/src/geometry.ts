/** In image pixels, with y pointing down. */
export interface Point {
  x: number
  y: number
}

export interface Size {
  width: number
  height: number
}

/** A square, turned clockwise by `rotation` radians about its centre. */
export interface Region {
  center: Point
  size: number
  rotation: number
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y)
}

export function getMidpoint(first: Point, second: Point): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 }
}

/** The direction from `from` to `to`, in radians clockwise from the x axis. */
export function getDirection(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x)
}

export function translatePoint(origin: Point, direction: number, distance: number): Point {
  return {
    x: origin.x + Math.cos(direction) * distance,
    y: origin.y + Math.sin(direction) * distance,
  }
}

/** The signed distance of `point` from `origin` along `direction`. */
export function projectPoint(point: Point, origin: Point, direction: number): number {
  return (point.x - origin.x) * Math.cos(direction) + (point.y - origin.y) * Math.sin(direction)
}

export function convertToDegrees(radians: number): number {
  return (radians * 180) / Math.PI
}

export function isInsideImage({ x, y }: Point, { width, height }: Size, margin = 0): boolean {
  return x >= margin && y >= margin && x <= width - margin && y <= height - margin
}

/** The smallest square that contains the whole image. */
export function getLetterboxRegion({ width, height }: Size): Region {
  return { center: { x: width / 2, y: height / 2 }, size: Math.max(width, height), rotation: 0 }
}

/** Maps region coordinates, 0 to 1 from the top left corner, to image pixels. */
export function mapToImage({ center, size, rotation }: Region, point: Point): Point {
  const alongX = translatePoint(center, rotation, (point.x - 0.5) * size)
  return translatePoint(alongX, rotation + Math.PI / 2, (point.y - 0.5) * size)
}

/** The inverse of `mapToImage`. */
export function mapToRegion({ center, size, rotation }: Region, point: Point): Point {
  return {
    x: projectPoint(point, center, rotation) / size + 0.5,
    y: projectPoint(point, center, rotation + Math.PI / 2) / size + 0.5,
  }
}

/** The centres of a `gridSize` x `gridSize` grid over an axis-aligned square. */
export function listGridPoints(center: Point, size: number, gridSize: number): Point[] {
  const getOffset = (cell: number) => ((cell + 0.5) / gridSize - 0.5) * size
  return Array.from({ length: gridSize ** 2 }, (_, index) => ({
    x: center.x + getOffset(index % gridSize),
    y: center.y + getOffset(Math.floor(index / gridSize)),
  }))
}
