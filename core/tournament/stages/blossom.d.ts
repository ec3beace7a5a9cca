declare module 'edmonds-blossom-fixed' {
  /** Takes edges as [vertex, vertex, weight] and gives each vertex's mate, or -1. */
  export default function blossom(edges: number[][], maxCardinality: boolean): number[];
}
