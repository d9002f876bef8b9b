import { escape } from 'es-toolkit';
import type { MailMessage } from '../../adapters/mailer';

/** Every value is plain text. The renderers escape it. */
export type MessageBlock =
  | { kind: 'heading' | 'paragraph' | 'code' | 'note'; text: string }
  | { kind: 'button' | 'link'; text: string; url: string };

export interface Message {
  title: string;
  blocks: MessageBlock[];
}

const BUTTON_STYLE =
  'display:block;margin:12px 0 0;padding:13px 16px;border-radius:8px;font-weight:600;text-align:center;text-decoration:none';

// Mail clients drop style sheets, scripts and SVG, so the layout is a table with inline styles.
const BLOCK_STYLES: Record<MessageBlock['kind'], string> = {
  heading: 'margin:28px 0 0;font-size:16px;font-weight:700;color:#FFFFFF',
  paragraph: 'margin:8px 0 0;color:#DEDEDE',
  code: 'margin:12px 0 0;padding:16px 4px;border-radius:8px;background:#05222F;color:#FFFFFF;font:700 17px Menlo,Consolas,monospace;text-align:center;-webkit-user-select:all;user-select:all',
  note: 'margin:28px 0 0;padding-top:16px;border-top:1px solid #0D5A73;font-size:14px;color:#9DB8C0',
  button: `${BUTTON_STYLE};background:#33BABA;color:#05222F`,
  link: `${BUTTON_STYLE};border:1px solid #7BC4C4;color:#7BC4C4`,
};

function renderHtmlBlock(block: MessageBlock): string {
  const style = BLOCK_STYLES[block.kind];
  if ('url' in block) return `<a href="${escape(block.url)}" style="${style}">${escape(block.text)}</a>`;
  const tagName = block.kind === 'heading' ? 'h2' : 'p';
  return `<${tagName} style="${style}">${escape(block.text)}</${tagName}>`;
}

/** Renders a complete document, for an e-mail or a web page. */
export function renderHtml({ title, blocks }: Message): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="dark">
<meta name="robots" content="noindex">
<title>${escape(title)}</title>
</head>
<body style="margin:0;background:#05222F">
<table role="presentation" width="100%" cellpadding="16" cellspacing="0" bgcolor="#05222F"><tr><td align="center">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;table-layout:fixed;font:16px/1.5 Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif;text-align:left;overflow-wrap:break-word">
<tr><td style="padding:12px 0 20px;font-size:20px;font-weight:700;color:#FFFFFF">Through<span style="color:#33BABA">line</span></td></tr>
<tr><td bgcolor="#0A3649" style="padding:24px 20px;border-radius:12px">
<h1 style="margin:0;font-size:22px;line-height:1.3;color:#FFFFFF">${escape(title)}</h1>
${blocks.map(renderHtmlBlock).join('\n')}
</td></tr>
<tr><td align="center" style="padding:20px 0;font-size:12px;color:#9DB8C0">Throughline · From decision to done</td></tr>
</table>
</td></tr></table>
</body>
</html>`;
}

export function renderMail(to: string, message: Message): MailMessage {
  const paragraphs = message.blocks.map((block) =>
    'url' in block ? `${block.text}:\n${block.url}` : block.text,
  );
  return {
    to,
    subject: message.title.replace(/\s+/g, ' '),
    text: [message.title, ...paragraphs].join('\n\n'),
    html: renderHtml(message),
  };
}
