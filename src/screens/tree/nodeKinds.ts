import type { EditorColors } from '../../editor/protocol';
import type { TreeNodeKind } from '../../engine/tree/treeRow';

interface NodeKindStyle {
  readonly label: string;
  readonly icon: string;
  readonly color: keyof EditorColors;
}

export const NODE_KINDS: Record<TreeNodeKind, NodeKindStyle> = {
  element: { label: 'Element', icon: 'circle-small', color: 'tag' },
  text: { label: 'Text', icon: 'format-text', color: 'text' },
  comment: { label: 'Comment', icon: 'comment-text-outline', color: 'comment' },
  cdata: { label: 'CDATA', icon: 'code-brackets', color: 'cdata' },
  pi: { label: 'Instruction', icon: 'cog-outline', color: 'declaration' },
};

export function formatNodeTitle({ kind, name }: { kind: TreeNodeKind; name: string }): string {
  return kind === 'element' ? `<${name}>` : `${NODE_KINDS[kind].label} ${name}`.trim();
}
