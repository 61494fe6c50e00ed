const LEFT_X = 58;
const RIGHT_X = 538;
const VALUE_X = 160;
const TABLE_Y = 132;
const FOOTER_Y = 748;

const SUMMARY_STYLE = { rowHeight: 36, labelFontSize: 12, maxFontSize: 13 };
const ENLARGED_VALUE_STYLE = { rowHeight: 32, labelFontSize: 10, maxFontSize: 11 };

const FOOTER_LINES = [
  '빠진 쪽이 있거나 읽기 어려우면 위의 회신 전화로 연락해 주시기 바랍니다.',
  '이 팩스에는 개인정보가 들어 있습니다. 잘못 받으셨다면 알려 주신 뒤 폐기해 주시기 바랍니다.',
];

/** Draws `rows` of `[label, value]` downward from `startY`, and returns the y below them. */
function drawRows(canvas, rows, startY, { rowHeight, labelFontSize, maxFontSize }) {
  let y = startY;
  for (const [label, value] of rows) {
    const rowBox = { y: y + 1, height: rowHeight - 2 };
    const labelBox = { ...rowBox, x: LEFT_X, width: VALUE_X - LEFT_X };
    const valueBox = { ...rowBox, x: VALUE_X, width: RIGHT_X - VALUE_X };
    canvas.drawFittedText(label, labelBox, { maxFontSize: labelFontSize, weight: 'regular' });
    canvas.drawFittedText(value, valueBox, { maxFontSize });
    y += rowHeight;
    canvas.drawLine([LEFT_X, y], [RIGHT_X, y]);
  }
  return y;
}

/** `enlargedRows` repeat the values that are too long to be legible in their box on the form. */
export function drawCoverSheet(canvas, { summaryRows, enlargedRows }) {
  canvas.drawText('팩스 표지', { x: LEFT_X, baselineY: 112, fontSize: 30, weight: 'bold' });
  canvas.drawText('나란히 앱에서 보냈습니다', { x: 421, baselineY: 112, fontSize: 11, width: 117 });
  canvas.drawLine([LEFT_X, TABLE_Y], [RIGHT_X, TABLE_Y], 2);
  const summaryEndY = drawRows(canvas, summaryRows, TABLE_Y, SUMMARY_STYLE);

  if (enlargedRows.length > 0) {
    const headingStyle = { x: LEFT_X, baselineY: summaryEndY + 24, fontSize: 11, weight: 'bold' };
    canvas.drawText('신청서에 작게 인쇄된 항목', headingStyle);
    drawRows(canvas, enlargedRows, summaryEndY + 30, ENLARGED_VALUE_STYLE);
  }

  canvas.drawLine([LEFT_X, FOOTER_Y], [RIGHT_X, FOOTER_Y], 2);
  FOOTER_LINES.forEach((line, index) => {
    canvas.drawText(line, { x: LEFT_X, baselineY: FOOTER_Y + 20 + index * 17, fontSize: 11 });
  });
}
