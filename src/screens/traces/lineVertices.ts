import type { TracePoint } from '../../domain/blackbox/traces/traces';

type Vertex = [timeMs: number, value: number];

/**
 * Returns both extremes of each point, so that a short dip shows at any zoom. They lie `offsetMs`
 * before and after the point, the one nearer to the previous vertex first, so slopes stay smooth.
 */
export function listLineVertices(points: readonly TracePoint[], offsetMs: number): Vertex[] {
  const vertices: Vertex[] = [];
  for (const { timeMs, minimum, maximum } of points) {
    const previousValue = vertices.at(-1)?.[1] ?? minimum;
    const isFalling = previousValue > (minimum + maximum) / 2;
    vertices.push(
      [timeMs - offsetMs, isFalling ? maximum : minimum],
      [timeMs + offsetMs, isFalling ? minimum : maximum],
    );
  }
  return vertices;
}
