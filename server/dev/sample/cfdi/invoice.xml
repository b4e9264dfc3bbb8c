<?xml version="1.0" encoding="UTF-8"?>
<!-- DOCUMENTO DE MUESTRA. Datos ficticios, sin sello ni validez fiscal. -->
<cfdi:Comprobante xmlns:cfdi="http://www.sat.gob.mx/cfd/4" Version="4.0" Folio="{{html .Folio}}"
    Fecha="{{.IssuedAt.Format "2006-01-02T15:04:05"}}" Sello="MUESTRA" FormaPago="04" MetodoPago="PUE" Moneda="MXN"
    SubTotal="{{amount .GetTotals.Net}}" Total="{{amount .GetTotals.Gross}}"
    TipoDeComprobante="I" Exportacion="01" LugarExpedicion="03100">
  <cfdi:Emisor Rfc="AAA010101AAA" Nombre="LABORATORIO DE MUESTRA" RegimenFiscal="601"/>
  <cfdi:Receptor Rfc="{{html .Recipient.Rfc}}" Nombre="{{html .Recipient.LegalName}}"
      DomicilioFiscalReceptor="{{.Recipient.PostalCode}}" RegimenFiscalReceptor="{{.Recipient.TaxRegime}}" UsoCFDI="{{.Recipient.CfdiUse}}"/>
  <cfdi:Conceptos>
{{- range .Lines}}
    <cfdi:Concepto ClaveProdServ="85121800" ClaveUnidad="E48" Cantidad="1" Descripcion="{{html .Description}}"
        ValorUnitario="{{amount .GetNetCentavos}}" Importe="{{amount .GetNetCentavos}}" ObjetoImp="02"/>
{{- end}}
  </cfdi:Conceptos>
  <cfdi:Impuestos TotalImpuestosTrasladados="{{amount .GetTotals.Tax}}">
    <cfdi:Traslados>
      <cfdi:Traslado Base="{{amount .GetTotals.Net}}" Impuesto="002" TipoFactor="Tasa" TasaOCuota="0.160000" Importe="{{amount .GetTotals.Tax}}"/>
    </cfdi:Traslados>
  </cfdi:Impuestos>
  <cfdi:Complemento>
    <tfd:TimbreFiscalDigital xmlns:tfd="http://www.sat.gob.mx/TimbreFiscalDigital" Version="1.1" UUID="{{.UUIDFiscal}}" SelloSAT="MUESTRA"/>
  </cfdi:Complemento>
</cfdi:Comprobante>
