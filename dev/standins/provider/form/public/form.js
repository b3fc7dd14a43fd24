/* global document, window */

const form = document.querySelector('form')
const { number, expiry, code } = form.elements
const submit = form.querySelector('button')

/** Keeps a field to so many digits, set in groups. */
const mask = (input, length, group, separator) => input.addEventListener('input', () => {
  const digits = input.value.replace(/\D/g, '').slice(0, length)
  input.value = digits.match(new RegExp(`.{1,${group}}`, 'g'))?.join(separator) ?? ''
})
mask(number, 16, 4, ' ')
mask(expiry, 4, 2, '/')
mask(code, 3, 3, '')

const showFaults = (faults) => {
  for (const name of ['number', 'expiry', 'code', 'form']) {
    document.getElementById(`${name}-fault`).hidden = !faults.includes(name)
    form.elements[name]?.setAttribute('aria-invalid', faults.includes(name))
  }
}

for (const testCard of document.querySelectorAll('fieldset button')) {
  testCard.addEventListener('click', () => {
    number.value = testCard.value
    expiry.value = `12/${(new Date().getFullYear() + 3) % 100}`
    code.value = '123'
    showFaults([])
    submit.focus()
  })
}

const handToApp = (text) => (window.ReactNativeWebView ? window.ReactNativeWebView.postMessage(text) : window.parent.postMessage(text, '*'))

form.addEventListener('submit', async (event) => {
  event.preventDefault()
  submit.disabled = true
  const body = JSON.stringify(Object.fromEntries(new FormData(form)))
  const { card, faults } = await fetch('', { method: 'POST', headers: { 'Content-Type': 'application/json' }, body })
    .then((response) => response.json())
    .catch(() => ({ faults: ['form'] }))
  showFaults(faults)
  submit.disabled = Boolean(card)
  if (card) {
    handToApp(JSON.stringify(card))
  }
})
