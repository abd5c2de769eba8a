import { legendOf } from '../../App/Components/Displays/Legend';

test('a legend names each measurement once, also one that only an older run has', () => {
  const traces = ['Run 2,Mass', 'Run 2,Volume', 'Run 1,Mass', 'Run 1,Density'].map(text => {
    const [group, label] = text.split(',');
    return { group, label, color: '#000000', marks: 'line' as const };
  });
  const pen = { measure: () => ({ width: 40, height: 12 }), text: jest.fn(), rect: jest.fn() };
  legendOf(pen, traces, { width: 800, height: 400 }, 12).draw(pen as never);
  expect(pen.text.mock.calls.map(([text]) => text)).toEqual(['Run 2', 'Mass', 'Volume', 'Run 1', 'Density']);
  expect(pen.rect).toHaveBeenCalledTimes(traces.length);
});
