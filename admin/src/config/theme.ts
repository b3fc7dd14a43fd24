import { fixedColours, palettes } from '@hvilina/theme'
import { createTheme } from '@mui/material'
import { enUS, ruRU } from '@mui/material/locale'
import { language } from '@/utils/language'

export const colours = palettes.light

/** For what floats above the page: menus, dialogs, controls on a map. */
export const FLOATING_SHADOW = `0 4px 20px ${fixedColours.shadow}`

const FONT = '"Manrope Variable", system-ui, sans-serif'

export const theme = createTheme({
  palette: {
    primary: { main: colours.brand, contrastText: colours.onBrand },
    info: { main: colours.brand },
    success: { main: colours.success },
    warning: { main: colours.warning },
    error: { main: colours.danger },
    text: { primary: colours.text, secondary: colours.muted },
    background: { default: colours.page, paper: colours.surface },
    divider: colours.line,
  },
  typography: {
    fontFamily: FONT,
    fontWeightRegular: 500,
    fontWeightMedium: 700,
    fontWeightBold: 800,
    h1: { fontSize: '1.5rem', fontWeight: 800, letterSpacing: '-0.02em' },
    h2: { fontSize: '1.125rem', fontWeight: 800, letterSpacing: '-0.01em' },
    h3: { fontSize: '0.9375rem', fontWeight: 700 },
    body1: { fontSize: '0.9375rem' },
    body2: { fontSize: '0.8125rem' },
    button: { textTransform: 'none' },
  },
  components: {
    MuiCssBaseline: {
      styleOverrides: {
        body: {
          fontVariantNumeric: 'tabular-nums',
          '--toastify-font-family': FONT,
          '--toastify-text-color-light': colours.text,
          '--toastify-icon-color-success': colours.success,
          '--toastify-icon-color-error': colours.danger,
          '--toastify-toast-bd-radius': '16px',
          '--toastify-toast-shadow': FLOATING_SHADOW,
          '--toastify-toast-width': '400px',
        },
      },
    },
    MuiButtonBase: { styleOverrides: { root: { '&.Mui-focusVisible': { outline: `2px solid ${colours.brand}`, outlineOffset: 1 } } } },
    MuiButton: {
      defaultProps: { disableElevation: true, disableFocusRipple: true },
      styleOverrides: {
        root: { borderRadius: 12, whiteSpace: 'nowrap', flexShrink: 0 },
        sizeSmall: { minWidth: 0, paddingInline: 10 },
        sizeMedium: { minHeight: 40, paddingInline: 16 },
        sizeLarge: { minHeight: 48 },
      },
    },
    MuiTextField: { defaultProps: { size: 'small' } },
    MuiOutlinedInput: {
      styleOverrides: { root: { borderRadius: 12, backgroundColor: colours.surface }, notchedOutline: { borderColor: colours.outline } },
    },
    MuiLink: { defaultProps: { underline: 'hover' }, styleOverrides: { root: { fontWeight: 700 } } },
    MuiPaper: { defaultProps: { elevation: 0 }, styleOverrides: { rounded: { borderRadius: 20 } } },
    MuiPopover: { styleOverrides: { paper: { borderRadius: 12, boxShadow: FLOATING_SHADOW } } },
    MuiAutocomplete: { styleOverrides: { paper: { borderRadius: 16, marginTop: 4, boxShadow: FLOATING_SHADOW } } },
    MuiDialog: {
      styleOverrides: {
        root: { '.MuiBackdrop-root': { backgroundColor: fixedColours.scrim } },
        paper: { borderRadius: 26, boxShadow: FLOATING_SHADOW },
      },
    },
    MuiDialogTitle: { styleOverrides: { root: { fontWeight: 800, padding: '24px 24px 8px' } } },
    MuiDialogActions: { styleOverrides: { root: { padding: '4px 24px 24px' } } },
    MuiAlert: { styleOverrides: { root: { borderRadius: 12 } } },
    MuiChip: { styleOverrides: { root: { fontWeight: 700 } } },
    MuiTab: { styleOverrides: { root: { fontSize: '0.9375rem' } } },
    MuiTableCell: { styleOverrides: { root: { borderColor: colours.line, fontSize: '0.875rem' }, head: { color: colours.muted } } },
    MuiTooltip: { styleOverrides: { tooltip: { backgroundColor: colours.text, borderRadius: 8 } } },
  },
}, { en: enUS, ru: ruRU }[language])
