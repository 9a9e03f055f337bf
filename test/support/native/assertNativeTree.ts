import type { ReactTestRendererNode } from 'react-test-renderer';

/** Throws for what a browser and the test renderer accept, but a phone does not. */
export function assertNativeTree(tree: ReactTestRendererNode | ReactTestRendererNode[] | null) {
  let modalCount = 0;

  function visitNode(node: ReactTestRendererNode, parentType: string) {
    if (typeof node === 'string') {
      if (parentType !== 'Text') throw new Error(`text "${node}" is a child of ${parentType}`);
      return;
    }
    // iOS does not present a modal while another one is open.
    if (node.type === 'Modal' && ++modalCount > 1) throw new Error('two modals are open');
    for (const child of node.children ?? []) visitNode(child, node.type);
  }

  for (const node of [tree ?? []].flat()) visitNode(node, 'the root');
}
