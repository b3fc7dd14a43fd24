import { registerRootComponent } from 'expo'
import { createElement } from 'react'
import App from './App'
import deviceAdapters from './device'

registerRootComponent(() => createElement(App, { adapters: deviceAdapters }))
