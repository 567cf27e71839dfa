const PRINT_DPI = 300;

export const PAPER_SIZES = {
  letter: { name: "Letter", width: 2550, height: 3300, dpi: PRINT_DPI },
  a4: { name: "A4", width: 2480, height: 3508, dpi: PRINT_DPI },
  comic: { name: "Comic", width: 1988, height: 3075, dpi: PRINT_DPI },
};
