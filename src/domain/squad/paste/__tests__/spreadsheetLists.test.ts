import { EXPECTED_PLAYERS, parsePlayers } from '../../../../../test/helpers/squadList';

describe('tables', () => {
  it.each([
    ['CSV', "Number,Name\n7,Zoë Martin\n10,Ana de la Cruz\n1,Kai O'Neil\n,\n,"],
    ['no header', "7\tZoë Martin\n10\tAna de la Cruz\n1\tKai O'Neil"],
    ['a comma and a space', "Zoë Martin, 7\nAna de la Cruz, 10\nKai O'Neil, 1"],
    [
      'title rows',
      "Lions,,\nAutumn,,\n,,\n,#,Name\n,7,Zoë Martin\n,10,Ana de la Cruz\n,1,Kai O'Neil",
    ],
    [
      'first and last name columns',
      "Surname,Shirt #,First name\nMartin,7,Zoë\nde la Cruz,10,Ana\nO'Neil,1,Kai",
    ],
    ['split names without a header', "Zoë\tMartin\t7\nAna\tde la Cruz\t10\nKai\tO'Neil\t1"],
    ['French headings', "Nom;Prénom;N°\nMartin;Zoë;7\nde la Cruz;Ana;10\nO'Neil;Kai;1"],
    ['unknown headings', "Zawodnik;Koszulka\nZoë Martin;7\nAna de la Cruz;10\nKai O'Neil;1"],
    [
      'extra columns',
      'Parent name,Age,Player,Phone number,Shirt,Notes\nJo,9,Zoë Martin,07700 900123,7,"Asthma,\ninhaler"\nLuis,9,Ana de la Cruz,,10,\nPat,8,Kai O\'Neil,,1,',
    ],
    [
      'extra columns without a header',
      "1\tST\tZoë Martin\t9\t7\t2017-03-01\n2\tCM\tAna de la Cruz\t9\t10\t2017-05-09\n3\tGK\tKai O'Neil\t9\t1\t2017-01-20",
    ],
    ['a row index column', "#,Name,Number\n1,Zoë Martin,7\n2,Ana de la Cruz,10\n3,Kai O'Neil,1"],
    ['decimal numbers', "Name;No\nZoë Martin;7.0\nAna de la Cruz;10,00\nKai O'Neil;1.0"],
    [
      'a Markdown table',
      "| No | Name |\n|---|---|\n| 7 | Zoë Martin |\n| 10 | Ana de la Cruz |\n| 1 | Kai O'Neil |",
    ],
    [
      'a repeated header and a total',
      "No,Name\n7,Zoë Martin\nNo,Name\n10,Ana de la Cruz\n1,Kai O'Neil\n3,Total",
    ],
    ['a code fence', "```tsv\n7\tZoë Martin\n10\tAna de la Cruz\n1\tKai O'Neil\n```"],
    [
      'metadata above cells without a header',
      "Source: club\n7\tZoë Martin\n10\tAna de la Cruz\n1\tKai O'Neil",
    ],
    [
      'control characters and bold cells',
      "First,Last,No\nZoë\0,Martin,7\n**Ana**,de la Cruz,10\nKai,O'Neil,1",
    ],
    ['an unbalanced quote', 'No,Name\n7,"Zoë Martin\n10,Ana de la Cruz\n1,Kai O\'Neil'],
  ])('parses %s', (_, text) => {
    expect(parsePlayers(text)).toEqual(EXPECTED_PLAYERS);
  });

  it.each(['', '-', 'n/a', 'TBC'])('reads the number cell "%s" as no number', cell => {
    expect(parsePlayers(`Name,No\nZoë,${cell}`)).toEqual(['|Zoë']);
  });

  it('keeps an unreadable number cell for the preview to mark', () => {
    expect(parsePlayers('Name,No\nZoë,seven')).toEqual(['seven|Zoë']);
  });
});

describe.each([
  ['7.0', '10.0', '1.0'],
  ['7,00', '10,00', '1,00'],
  ['7.00E+00', '1.00E+01', '1.00E+00'],
  ['7,00E+00', '1,00E+01', '1,00E+00'],
  ['7e+00', '1e+01', '1e+00'],
])('shirt numbers formatted as %s', (seven, ten, one) => {
  it.each([' ', '\t', ';', ', '])('are parsed before the delimiter %j', delimiter => {
    const text = `${seven}|Zoë Martin\n${ten}|Ana de la Cruz\n${one}|Kai O'Neil`;

    expect(parsePlayers(text.replaceAll('|', delimiter))).toEqual(EXPECTED_PLAYERS);
  });

  it.each([' ', '\t', ';', ', '])('are parsed after the delimiter %j', delimiter => {
    const text = `Zoë Martin|${seven}\nAna de la Cruz|${ten}\nKai O'Neil|${one}`;

    expect(parsePlayers(text.replaceAll('|', delimiter))).toEqual(EXPECTED_PLAYERS);
  });
});

describe('other decimal-like text', () => {
  it('keeps a fraction for the preview to mark', () => {
    expect(parsePlayers('7.05 Zoë')).toEqual(['7.05|Zoë']);
  });

  it('does not parse a zero cell as the decimal part of the previous cell', () => {
    expect(parsePlayers('Name,No,Goals,Age\nZoë,7,0,9')).toEqual(['7|Zoë']);
  });

  it('does not parse a kick-off time as a player', () => {
    expect(parsePlayers('KO 10.00\n7 Zoë')).toEqual(['7|Zoë']);
  });
});
